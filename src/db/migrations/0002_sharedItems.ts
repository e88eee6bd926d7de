// The foreign key is deferred because a row is linked to its task before the task is inserted.
export const sharedItemsMigration = `
CREATE TABLE shared_items (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  content_key TEXT NOT NULL,
  draft TEXT NOT NULL,
  has_files INTEGER NOT NULL CHECK (has_files IN (0, 1)),
  is_from_launch INTEGER NOT NULL CHECK (is_from_launch IN (0, 1)),
  is_edited INTEGER NOT NULL CHECK (is_edited IN (0, 1)),
  saved_task_id TEXT REFERENCES tasks (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
) STRICT;
`;
