CREATE TABLE merchant_members (
  id VARCHAR(36) PRIMARY KEY,
  merchant_id VARCHAR(36) NOT NULL,
  email VARCHAR(254) NOT NULL,
  role ENUM('owner', 'staff') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY merchant_email (merchant_id, email),
  KEY email (email),
  FOREIGN KEY (merchant_id) REFERENCES merchants (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE portal_sessions (
  token_hash CHAR(64) PRIMARY KEY,
  member_id VARCHAR(36) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY expires_at (expires_at),
  FOREIGN KEY (member_id) REFERENCES merchant_members (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
