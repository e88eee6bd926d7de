export const sharedItemsMigration = `
CREATE TABLE shared_items (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  title TEXT,
  received_at TEXT NOT NULL
) STRICT;
`;
