ALTER TABLE users ADD COLUMN has_declaration BOOLEAN NOT NULL DEFAULT FALSE;

ALTER TABLE kyc_cases
  MODIFY purpose ENUM('signUp', 'pinReset', 'profileChange', 'deviceVerification', 'kanaConfirmation', 'pepReview') NOT NULL,
  MODIFY document_type ENUM('driversLicense', 'myNumberCard', 'residenceCard', 'drivingHistoryCertificate', 'specialPermanentResidentCertificate') NOT NULL,
  ADD COLUMN method ENUM('photos', 'card') NOT NULL DEFAULT 'photos',
  -- TRUE if a card approved the case without an operator.
  ADD COLUMN is_automatic BOOLEAN NOT NULL DEFAULT FALSE;

ALTER TABLE kyc_images
  MODIFY kind ENUM('idFrontImage', 'idBackImage', 'selfieImage', 'idAngledImage') NOT NULL,
  -- NULL after an operator has erased the image.
  MODIFY encrypted_jpeg MEDIUMBLOB;

ALTER TABLE account_links
  MODIFY status ENUM('pending', 'linked', 'refused', 'holderMismatch', 'expired', 'kanaUnconfirmed') NOT NULL;

CREATE TABLE card_challenges (
  id VARCHAR(36) PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  session_id VARCHAR(36) NOT NULL,
  purpose ENUM('signUp', 'pinReset', 'profileChange', 'deviceVerification') NOT NULL,
  message VARCHAR(255) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY expires_at (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

CREATE TABLE card_evidence (
  case_id VARCHAR(36) PRIMARY KEY,
  -- JSON of the signed message, the certificate and the signature.
  encrypted_evidence BLOB NOT NULL,
  FOREIGN KEY (case_id) REFERENCES kyc_cases (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;

-- The newest row of a user is the current declaration.
CREATE TABLE declarations (
  id BIGINT AUTO_INCREMENT PRIMARY KEY,
  user_id VARCHAR(36) NOT NULL,
  occupation VARCHAR(32) NOT NULL,
  purpose VARCHAR(32) NOT NULL,
  nationality CHAR(2) NOT NULL,
  -- NULL for a Japanese national or a permanent resident.
  residence_expiry_date DATE,
  is_foreign_pep BOOLEAN NOT NULL,
  terms_version VARCHAR(32) NOT NULL,
  -- Also the time at which the terms were accepted.
  declared_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
