CREATE TABLE users (
  id VARCHAR(36) PRIMARY KEY,
  status ENUM('active', 'suspended', 'deleted') NOT NULL DEFAULT 'active',
  phone VARCHAR(16) NOT NULL,
  -- FALSE after an operator releases a recycled number.
  is_phone_verified BOOLEAN NOT NULL DEFAULT TRUE,
  sign_in_phone VARCHAR(16) AS (IF(is_phone_verified AND status <> 'deleted', phone, NULL)) STORED,
  language ENUM('ja', 'en') NOT NULL,
  kyc_status ENUM('none', 'pending', 'approved', 'rejected') NOT NULL DEFAULT 'none',
  kyc_reject_reason VARCHAR(200),
  -- The only session whose PIN step is done.
  active_session_id VARCHAR(36),
  biometric_secret_hash CHAR(64),
  -- NULL on the device that signed up.
  device_first_seen_at DATETIME(3),
  pin_hash VARCHAR(255),
  pin_reset_at DATETIME(3),
  pin_failure_count INT NOT NULL DEFAULT 0,
  pin_locked_until DATETIME(3),
  sign_in_failure_count INT NOT NULL DEFAULT 0,
  sign_in_locked_until DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  deleted_at DATETIME(3),
  UNIQUE KEY sign_in_phone (sign_in_phone),
  KEY phone (phone)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE sessions (
  id VARCHAR(36) PRIMARY KEY,
  token_hash CHAR(64) NOT NULL,
  user_id VARCHAR(36) NOT NULL,
  device_id VARCHAR(128) NOT NULL,
  revoke_reason ENUM('signedOut', 'replaced', 'suspended'),
  acknowledged_event_id BIGINT NOT NULL DEFAULT 0,
  expires_at DATETIME(3) NOT NULL,
  UNIQUE KEY token_hash (token_hash),
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE devices (
  user_id VARCHAR(36) NOT NULL,
  device_id VARCHAR(128) NOT NULL,
  -- NULL for the device that signed up.
  first_seen_at DATETIME(3),
  PRIMARY KEY (user_id, device_id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE device_tokens (
  user_id VARCHAR(36) PRIMARY KEY,
  push_token VARCHAR(255) NOT NULL,
  platform ENUM('ios', 'android') NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE verification_codes (
  subject_hash CHAR(64) PRIMARY KEY,
  code_hash CHAR(64) NOT NULL,
  failure_count INT NOT NULL DEFAULT 0,
  sent_at DATETIME(3) NOT NULL,
  KEY sent_at (sent_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- The columns that rate-limiter-flexible requires. `expire` is in Unix milliseconds.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED,
  KEY expire (expire)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE kyc_cases (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  purpose ENUM('signUp', 'pinReset') NOT NULL,
  session_id VARCHAR(36) NOT NULL,
  full_name VARCHAR(100) NOT NULL,
  full_name_kana VARCHAR(100) NOT NULL,
  birth_date DATE NOT NULL,
  postal_code CHAR(7) NOT NULL,
  address VARCHAR(200) NOT NULL,
  document_type ENUM('driversLicense', 'myNumberCard', 'residenceCard') NOT NULL,
  status ENUM('pending', 'approved', 'rejected', 'cancelled') NOT NULL,
  reject_reason VARCHAR(200),
  submitted_at DATETIME(3) NOT NULL,
  decided_at DATETIME(3),
  -- Set when the user is deleted.
  retain_until DATETIME(3),
  KEY review_queue (status, submitted_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE kyc_images (
  case_id VARCHAR(36) NOT NULL,
  kind ENUM('idFrontImage', 'idBackImage', 'selfieImage') NOT NULL,
  encrypted_jpeg MEDIUMBLOB NOT NULL,
  PRIMARY KEY (case_id, kind),
  FOREIGN KEY (case_id) REFERENCES kyc_cases (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
