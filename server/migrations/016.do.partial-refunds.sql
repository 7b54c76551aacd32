-- The sum of the payment's completed refunds.
ALTER TABLE payments ADD COLUMN refunded_yen BIGINT NOT NULL DEFAULT 0;

UPDATE payments JOIN transactions ON transactions.id = transaction_id
SET refunded_yen = amount_yen WHERE status = 'refunded';

-- The merchant's key, by which a terminal finds its own refund among a payment's.
ALTER TABLE refunds ADD COLUMN idempotency_key VARCHAR(64) NOT NULL, DROP COLUMN reserved_payment_id;

UPDATE submissions JOIN refunds USING (transaction_id)
SET refunds.idempotency_key = submissions.idempotency_key;

-- One row for each completed payment and refund, so that a merchant's totals read one index range.
CREATE TABLE sales_entries (
  transaction_id VARCHAR(36) PRIMARY KEY,
  -- The transaction itself, or the payment that it refunds.
  payment_id VARCHAR(36) NOT NULL,
  merchant_id VARCHAR(36) NOT NULL,
  type ENUM('payment', 'refund') NOT NULL,
  amount_yen BIGINT NOT NULL,
  -- When the transaction completed.
  created_at DATETIME(3) NOT NULL,
  KEY merchant_sales (merchant_id, created_at, transaction_id, type, amount_yen),
  FOREIGN KEY (transaction_id) REFERENCES transactions (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

REPLACE INTO sales_entries (transaction_id, payment_id, merchant_id, type, amount_yen, created_at)
SELECT id, payments.transaction_id, merchant_id, type, amount_yen, completed_at
FROM transactions
LEFT JOIN refunds ON refunds.transaction_id = id
JOIN payments ON payments.transaction_id = COALESCE(refunds.payment_id, id)
WHERE status IN ('completed', 'refunded');
