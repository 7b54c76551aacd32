-- Linking a removed account again used to insert a second row. Each transaction moves to the
-- latest row of its bank account, whose id is the greatest.
UPDATE transactions
JOIN (
  SELECT id, MAX(id) OVER (PARTITION BY user_id, fingerprint) AS latest_id
  FROM linked_accounts
) AS accounts ON accounts.id = transactions.account_id
SET transactions.account_id = accounts.latest_id
WHERE accounts.id <> accounts.latest_id;
