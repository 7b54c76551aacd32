-- TRUE from the deletion until the transfer network confirms it, which deletes the row.
ALTER TABLE receive_aliases ADD COLUMN is_removing BOOLEAN NOT NULL DEFAULT FALSE;

-- The value of an alias that is being removed can be registered again.
ALTER TABLE receive_aliases ADD UNIQUE KEY active_value ((IF(is_removing, NULL, value)));

ALTER TABLE receive_aliases DROP KEY value;
