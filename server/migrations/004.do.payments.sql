CREATE TABLE merchants (
  id VARCHAR(36) PRIMARY KEY,
  merchant_code CHAR(29) NOT NULL,
  name VARCHAR(100) NOT NULL,
  store_name VARCHAR(100) NOT NULL,
  status ENUM('active', 'closed') NOT NULL,
  api_key_hash CHAR(64),
  -- Set when the merchant exceeds the rate limit for unknown present codes.
  charges_blocked_until DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY merchant_code (merchant_code),
  UNIQUE KEY api_key_hash (api_key_hash)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE present_codes (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  token_hash CHAR(64) NOT NULL,
  status ENUM('active', 'used', 'expired', 'cancelled') NOT NULL,
  -- Shared by the codes that one credential check authorized.
  series_id VARCHAR(36) NOT NULL,
  replaceable_until DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY token_hash (token_hash),
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE payments (
  transaction_id VARCHAR(36) PRIMARY KEY,
  merchant_id VARCHAR(36) NOT NULL,
  mode ENUM('scan', 'present') NOT NULL,
  present_code_id VARCHAR(36),
  created_at DATETIME(3) NOT NULL,
  KEY merchant_payments (merchant_id, created_at),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id),
  FOREIGN KEY (merchant_id) REFERENCES merchants (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE refunds (
  transaction_id VARCHAR(36) PRIMARY KEY,
  payment_id VARCHAR(36) NOT NULL,
  -- NULL after a failure, so that a payment has at most one refund that has not failed.
  reserved_payment_id VARCHAR(36),
  UNIQUE KEY reserved_payment_id (reserved_payment_id),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id),
  FOREIGN KEY (payment_id) REFERENCES payments (transaction_id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
