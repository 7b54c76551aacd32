ALTER TABLE users ADD COLUMN frozen_at DATETIME(3);

ALTER TABLE sessions ADD COLUMN device_name VARCHAR(128);

ALTER TABLE sessions MODIFY revoke_reason ENUM('signedOut', 'replaced', 'suspended', 'frozen');

-- The number and PIN from before a change, which can still freeze their user.
CREATE TABLE former_credentials (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  -- NULL if an operator had released the number.
  phone VARCHAR(16),
  pin_hash VARCHAR(255) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY phone (phone),
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE daily_limits (
  user_id VARCHAR(36) NOT NULL,
  limit_type ENUM('payment', 'transfer') NOT NULL,
  limit_yen BIGINT,
  -- Replaces limit_yen from raise_effective_at on. In both columns NULL is no limit.
  raised_limit_yen BIGINT,
  raise_effective_at DATETIME(3),
  PRIMARY KEY (user_id, limit_type),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE activities (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  details JSON NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY user_activities (user_id, id),
  KEY created_at (created_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- A claim and its answers are retained as long as their transaction.
CREATE TABLE claims (
  id VARCHAR(36) PRIMARY KEY,
  claim_number BIGINT NOT NULL AUTO_INCREMENT,
  user_id VARCHAR(36) NOT NULL,
  transaction_id VARCHAR(36) NOT NULL,
  reason ENUM('notMine', 'wrongAmount', 'paidTwice', 'wrongRecipient') NOT NULL,
  comment TEXT NOT NULL,
  status ENUM('open', 'answered', 'closed') NOT NULL DEFAULT 'open',
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY claim_number (claim_number),
  KEY user_claims (user_id, created_at),
  KEY review_queue (status, created_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id) ON DELETE CASCADE
) AUTO_INCREMENT = 10000001 CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE claim_answers (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  claim_id VARCHAR(36) NOT NULL,
  text TEXT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (claim_id) REFERENCES claims (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- An objection is retained as long as its case.
CREATE TABLE pin_reset_objections (
  case_id VARCHAR(36) PRIMARY KEY,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (case_id) REFERENCES kyc_cases (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

ALTER TABLE events ADD COLUMN claim_id VARCHAR(36);

CREATE TABLE announcements (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  title_ja VARCHAR(100) NOT NULL,
  body_ja TEXT NOT NULL,
  title_en VARCHAR(100) NOT NULL,
  body_en TEXT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY created_at (created_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- The ids up to which a user has read the inbox.
CREATE TABLE inbox_read_marks (
  user_id VARCHAR(36) PRIMARY KEY,
  event_id BIGINT NOT NULL,
  announcement_id BIGINT NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- The events that an app received before the inbox existed are not unread.
INSERT IGNORE INTO inbox_read_marks (user_id, event_id, announcement_id)
SELECT user_id, MAX(acknowledged_event_id), 0 FROM sessions GROUP BY user_id;
