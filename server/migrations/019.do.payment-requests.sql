CREATE TABLE payment_requests (
  id VARCHAR(36) PRIMARY KEY,
  token CHAR(32) NOT NULL,
  user_id VARCHAR(36) NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  requester_name VARCHAR(100) NOT NULL,
  -- Both are NULL if the request accepts any number of payments of any amount.
  amount_yen BIGINT,
  share_count INT,
  -- The whole bill of a split, and otherwise NULL.
  total_yen BIGINT,
  cash_share_count INT NOT NULL DEFAULT 0,
  message VARCHAR(20) NOT NULL,
  is_cancelled BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY token (token),
  KEY user_requests (user_id, created_at),
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- One row for each held, pending or completed transfer to a request.
CREATE TABLE payment_request_shares (
  transaction_id VARCHAR(36) PRIMARY KEY,
  request_id VARCHAR(36) NOT NULL,
  payer_id VARCHAR(36) NOT NULL,
  payer_name VARCHAR(100) NOT NULL,
  amount_yen BIGINT NOT NULL,
  is_paid BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY request_shares (request_id, created_at),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id),
  FOREIGN KEY (request_id) REFERENCES payment_requests (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
