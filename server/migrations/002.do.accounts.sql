CREATE TABLE linked_accounts (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  bank_code CHAR(4) NOT NULL,
  bank_name VARCHAR(100) NOT NULL,
  branch_code CHAR(3) NOT NULL,
  branch_name VARCHAR(100) NOT NULL,
  account_type ENUM('ordinary', 'current', 'savings') NOT NULL,
  account_number_last4 CHAR(4) NOT NULL,
  encrypted_account_number VARBINARY(64) NOT NULL,
  -- A keyed hash of bank, branch, type and number, to detect duplicates.
  fingerprint CHAR(64) NOT NULL,
  nickname VARCHAR(20) NOT NULL DEFAULT '',
  is_default BOOLEAN NOT NULL DEFAULT FALSE,
  sort_order INT NOT NULL,
  status ENUM('linking', 'active', 'suspended', 'removed') NOT NULL DEFAULT 'linking',
  payment_limit_yen BIGINT,
  encrypted_bank_token VARBINARY(1024),
  linked_at DATETIME(3),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- One row per authorization attempt. Its id is the bank's authorization reference.
CREATE TABLE account_links (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  status ENUM('pending', 'linked', 'refused', 'holderMismatch', 'expired') NOT NULL,
  authorization_url VARCHAR(2048) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  checked_at DATETIME(3),
  KEY polling_queue (status, checked_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE receive_aliases (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  kind ENUM('phone', 'email') NOT NULL,
  value VARCHAR(254) NOT NULL,
  -- Increases with each change of account.
  version INT NOT NULL DEFAULT 1,
  -- TRUE once the transfer network has confirmed this version.
  is_registered BOOLEAN NOT NULL DEFAULT FALSE,
  UNIQUE KEY value (value),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
