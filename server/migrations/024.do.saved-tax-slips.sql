CREATE TABLE saved_tax_slips (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  bill_key VARCHAR(35) NOT NULL,
  period CHAR(2) NOT NULL,
  qr_payload CHAR(255) NOT NULL,
  tax_type ENUM('fixedProperty', 'cityPlanning', 'automobile', 'lightVehicle') NOT NULL,
  includes_city_planning_tax BOOLEAN NOT NULL,
  due_date DATE NOT NULL,
  saved_at DATETIME(3) NOT NULL,
  UNIQUE KEY user_slip (user_id, bill_key, period),
  KEY user_slips (user_id, due_date),
  KEY saved_at (saved_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
