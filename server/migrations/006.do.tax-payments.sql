CREATE TABLE tax_payments (
  transaction_id VARCHAR(36) PRIMARY KEY,
  -- NULL after a failure, so that a slip has at most one payment that has not failed.
  reserved_slip_key VARCHAR(64),
  qr_payload CHAR(255) NOT NULL,
  tax_type ENUM('fixedProperty', 'cityPlanning', 'automobile', 'lightVehicle') NOT NULL,
  includes_city_planning_tax BOOLEAN NOT NULL,
  municipality_code CHAR(6) NOT NULL,
  municipality_name VARCHAR(100) NOT NULL,
  payment_number CHAR(20) NOT NULL,
  fiscal_year SMALLINT NOT NULL,
  period CHAR(2) NOT NULL,
  due_date DATE NOT NULL,
  UNIQUE KEY reserved_slip_key (reserved_slip_key),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
