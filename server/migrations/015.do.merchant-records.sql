-- A merchant that was added before this version has no address until an operator enters it.
-- The search columns are filled by src/db/searchColumns.ts.
ALTER TABLE merchants
  ADD COLUMN category ENUM('restaurant', 'cafe', 'grocery', 'convenience', 'drugstore', 'books',
    'fashion', 'beauty', 'transport', 'leisure', 'other') NOT NULL DEFAULT 'other',
  ADD COLUMN postal_code CHAR(7),
  ADD COLUMN address VARCHAR(200),
  ADD COLUMN search_name VARBINARY(1000),
  ADD COLUMN search_store_name VARBINARY(1000),
  ADD COLUMN search_address VARBINARY(1000),
  -- Increases with each new key, so that a stale page cannot replace one.
  ADD COLUMN api_key_version INT NOT NULL DEFAULT 0,
  -- A directory search walks this index in page order, and reads only the rows that match.
  ADD KEY directory (status, created_at DESC, id DESC, category, postal_code, search_store_name, search_address);
