CREATE TABLE transactions (
  id VARCHAR(36) PRIMARY KEY,
  transaction_number CHAR(12) NOT NULL,
  type ENUM('payment', 'transfer', 'taxPayment', 'refund', 'incomingTransfer') NOT NULL,
  -- The History filter that lists the row. A refund has none: its payment shows it.
  history_type ENUM('payment', 'transfer', 'taxPayment') AS (
    CASE type WHEN 'refund' THEN NULL WHEN 'incomingTransfer' THEN 'transfer' ELSE type END
  ) STORED,
  user_id VARCHAR(36) NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  -- NULL unless the user is the caller.
  idempotency_key VARCHAR(64),
  amount_yen BIGINT NOT NULL CHECK (amount_yen > 0),
  status ENUM('pending', 'completed', 'failed', 'refunded', 'returned') NOT NULL,
  is_under_review BOOLEAN NOT NULL,
  review_expires_at DATETIME(3),
  failure_code VARCHAR(32),
  failure_message VARCHAR(500),
  network_ref VARCHAR(64),
  -- NULL unless the row is pending and released to its network.
  reconcile_at DATETIME(3),
  reconcile_attempt_count INT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  completed_at DATETIME(3),
  -- Set when the user is deleted.
  retain_until DATETIME(3),
  UNIQUE KEY transaction_number (transaction_number),
  KEY history (user_id, created_at),
  KEY history_by_type (user_id, history_type, created_at),
  KEY history_by_status (user_id, status, created_at),
  KEY history_by_account (account_id, created_at),
  KEY reconcile_at (reconcile_at),
  KEY review_expires_at (review_expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- One row per idempotency key. A row without a transaction is a finalized key.
CREATE TABLE submissions (
  -- A user id or a merchant id.
  caller_id VARCHAR(36) NOT NULL,
  idempotency_key VARCHAR(64) NOT NULL,
  parameters_hash CHAR(64),
  transaction_id VARCHAR(36),
  PRIMARY KEY (caller_id, idempotency_key)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE fraud_flags (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  transaction_id VARCHAR(36) NOT NULL,
  rule ENUM('velocity', 'newPayee', 'newDevice') NOT NULL,
  action ENUM('allow', 'hold', 'block') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE events (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  type VARCHAR(32) NOT NULL,
  transaction_id VARCHAR(36),
  created_at DATETIME(3) NOT NULL,
  KEY user_events (user_id, id),
  KEY created_at (created_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- Gateway calls that commit with a state change and are retried until they succeed.
CREATE TABLE outbox_tasks (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  task JSON NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  run_at DATETIME(3) NOT NULL,
  KEY run_at (run_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
