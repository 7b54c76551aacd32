CREATE TABLE operators (
  id VARCHAR(36) PRIMARY KEY,
  username VARCHAR(64) NOT NULL,
  password_hash VARCHAR(255) NOT NULL,
  encrypted_totp_secret VARBINARY(128) NOT NULL,
  -- The time step of the last accepted code. Only a later step is accepted.
  last_totp_step BIGINT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  disabled_at DATETIME(3),
  sign_in_username VARCHAR(64) AS (IF(disabled_at IS NULL, username, NULL)) STORED,
  UNIQUE KEY sign_in_username (sign_in_username)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE operator_sessions (
  token_hash CHAR(64) PRIMARY KEY,
  operator_id VARCHAR(36) NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY expires_at (expires_at),
  FOREIGN KEY (operator_id) REFERENCES operators (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE audit_entries (
  id VARCHAR(36) PRIMARY KEY,
  operator_id VARCHAR(36) NOT NULL,
  -- NULL for a command that was run on the server.
  ip_address VARCHAR(64),
  action VARCHAR(32) NOT NULL,
  -- The id of an identity case, transaction, user or operator, or a merchant code.
  target_id VARCHAR(36) NOT NULL,
  detail TEXT,
  -- The row commits as 'unknown' before the action starts.
  outcome ENUM('unknown', 'applied', 'unchanged') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY created_at (created_at),
  KEY target_entries (target_id, created_at),
  FOREIGN KEY (operator_id) REFERENCES operators (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

ALTER TABLE merchants ADD KEY created_at (created_at);
