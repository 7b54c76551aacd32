ALTER TABLE users ADD KEY deleted_at (deleted_at);

ALTER TABLE submissions ADD KEY transaction_id (transaction_id);

-- Without the check, MySQL replaces the constraint and does not copy the images.
SET foreign_key_checks = 0;
ALTER TABLE kyc_images
  DROP FOREIGN KEY kyc_images_ibfk_1,
  ADD CONSTRAINT kyc_images_case FOREIGN KEY (case_id) REFERENCES kyc_cases (id) ON DELETE CASCADE;
SET foreign_key_checks = 1;
