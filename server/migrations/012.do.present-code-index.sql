ALTER TABLE payments ADD KEY present_code (present_code_id);
