-- A bill's row is locked while a payment reserves one of its slips.
CREATE TABLE tax_bill_locks (
  bill_key VARCHAR(35) PRIMARY KEY,
  locked_at DATETIME(3) NOT NULL,
  KEY locked_at (locked_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- NULL after a failure. The key is not unique, because earlier payments may overlap each other.
ALTER TABLE tax_payments
  ADD COLUMN reserved_bill_key VARCHAR(35),
  ADD KEY reserved_bill_key (reserved_bill_key);

UPDATE tax_payments
SET reserved_bill_key = CONCAT_WS('-', LEFT(municipality_code, 5), payment_number, SUBSTRING(qr_payload, 61, 3), fiscal_year)
WHERE reserved_slip_key IS NOT NULL;

-- Expires each hold that overlaps a submitted payment or an earlier hold, so that no approval pays a bill twice.
UPDATE transactions AS hold
JOIN tax_payments AS held_slip ON held_slip.transaction_id = hold.id
JOIN tax_payments AS other_slip ON other_slip.reserved_bill_key = held_slip.reserved_bill_key
  AND (other_slip.period = held_slip.period OR '00' IN (other_slip.period, held_slip.period))
JOIN transactions AS other ON other.id = other_slip.transaction_id
SET hold.review_expires_at = hold.created_at
WHERE hold.is_under_review AND (NOT other.is_under_review OR other.id < hold.id);
