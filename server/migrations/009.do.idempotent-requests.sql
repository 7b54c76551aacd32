-- One row per Idempotency-Key of a write that moves no money.
CREATE TABLE idempotent_requests (
  -- A keyed hash of the bearer token and the key.
  key_hash CHAR(64) PRIMARY KEY,
  -- A keyed hash of the method, the URL and the body, which may hold a PIN.
  request_hash CHAR(64) NOT NULL,
  repeat_count INT NOT NULL DEFAULT 0,
  -- NULL while the first request runs.
  encrypted_response MEDIUMBLOB,
  expires_at DATETIME(3) NOT NULL,
  KEY expires_at (expires_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
