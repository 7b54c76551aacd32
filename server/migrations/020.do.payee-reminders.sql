CREATE TABLE payee_reminders (
  payee_id VARCHAR(36) PRIMARY KEY,
  day_of_month INT NOT NULL,
  account_id VARCHAR(36) NOT NULL,
  amount_yen BIGINT NOT NULL,
  message VARCHAR(20) NOT NULL,
  FOREIGN KEY (payee_id) REFERENCES payees (id) ON DELETE CASCADE,
  FOREIGN KEY (account_id) REFERENCES linked_accounts (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin;
