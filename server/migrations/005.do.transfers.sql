-- A name that the user was shown for a destination. A transfer can go only to one of these.
CREATE TABLE recipients (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  destination JSON NOT NULL,
  destination_hash CHAR(64) NOT NULL,
  resolved_name VARCHAR(100) NOT NULL,
  recipient_token VARCHAR(255) NOT NULL,
  -- The user's first completed transfer to this destination and name.
  first_transfer_at DATETIME(3),
  expires_at DATETIME(3) NOT NULL,
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE payees (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  destination JSON NOT NULL,
  destination_hash CHAR(64) NOT NULL,
  resolved_name VARCHAR(100) NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  UNIQUE KEY user_destination (user_id, destination_hash),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE transfers (
  transaction_id VARCHAR(36) PRIMARY KEY,
  destination JSON NOT NULL,
  -- Includes the user id, so that the index finds one user's transfers.
  destination_hash CHAR(64) NOT NULL,
  resolved_name VARCHAR(100) NOT NULL,
  recipient_token VARCHAR(255) NOT NULL,
  message VARCHAR(20) NOT NULL,
  is_new_payee BOOLEAN NOT NULL,
  KEY destination_hash (destination_hash),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE incoming_transfers (
  transaction_id VARCHAR(36) PRIMARY KEY,
  network_ref VARCHAR(64) NOT NULL,
  sender_name VARCHAR(100) NOT NULL,
  message VARCHAR(500) NOT NULL,
  UNIQUE KEY network_ref (network_ref),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
