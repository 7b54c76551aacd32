-- A copy of what the bank gateway publishes.
CREATE TABLE maintenance_windows (
  bank_code CHAR(4) NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  ends_at DATETIME(3) NOT NULL,
  -- When the gateway last listed the window.
  listed_at DATETIME(3) NOT NULL,
  PRIMARY KEY (bank_code, starts_at, ends_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
