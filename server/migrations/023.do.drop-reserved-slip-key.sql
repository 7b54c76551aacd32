ALTER TABLE tax_payments DROP COLUMN reserved_slip_key;
