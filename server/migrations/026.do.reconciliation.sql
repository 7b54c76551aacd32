CREATE TABLE statement_cursors (
  network ENUM('bank', 'transfer', 'tax') PRIMARY KEY,
  next_date DATE NOT NULL,
  -- An earlier transaction may be in a statement that is never read.
  started_at DATETIME(3) NOT NULL,
  -- Set while an instance reads the statement of next_date.
  claimed_until DATETIME(3)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

INSERT IGNORE INTO statement_cursors (network, next_date, started_at)
SELECT column_0, DATE(UTC_TIMESTAMP() + INTERVAL 9 HOUR), UTC_TIMESTAMP(3)
FROM (VALUES ROW('bank'), ROW('transfer'), ROW('tax')) AS networks;

-- The references that a statement has listed.
CREATE TABLE statement_references (
  reference VARCHAR(64) PRIMARY KEY,
  statement_date DATE NOT NULL,
  KEY statement_date (statement_date)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE statement_days (
  statement_date DATE NOT NULL,
  network ENUM('bank', 'transfer', 'tax') NOT NULL,
  -- The counts and sums of both sides, by type.
  totals JSON NOT NULL,
  discrepancy_count INT NOT NULL,
  PRIMARY KEY (statement_date, network)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE discrepancies (
  id VARCHAR(36) PRIMARY KEY,
  network ENUM('bank', 'transfer', 'tax') NOT NULL,
  reference VARCHAR(64) NOT NULL,
  kind ENUM('missingRecord', 'missingEntry', 'amountMismatch', 'outcomeMismatch', 'unknownWebhook') NOT NULL,
  network_amount_yen BIGINT,
  network_outcome JSON NOT NULL,
  -- NULL if a webhook revealed it.
  statement_date DATE,
  created_at DATETIME(3) NOT NULL,
  status ENUM('open', 'resolved', 'adopted') NOT NULL DEFAULT 'open',
  note VARCHAR(500),
  resolved_at DATETIME(3),
  UNIQUE KEY reference_kind (reference, kind, network),
  KEY review_queue (status, created_at),
  KEY resolved_at (resolved_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

ALTER TABLE transactions ADD KEY completed_at (completed_at);
