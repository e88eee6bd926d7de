export const repeatAndSnoozeMigration = `
ALTER TABLE tasks ADD COLUMN repeat_frequency TEXT
  CHECK (repeat_frequency IN ('daily', 'weekdays', 'weekly', 'monthly', 'yearly'));
ALTER TABLE tasks ADD COLUMN repeat_anchor_at TEXT
  CHECK ((repeat_anchor_at IS NULL) = (repeat_frequency IS NULL));
ALTER TABLE tasks ADD COLUMN has_successor INTEGER NOT NULL DEFAULT 0
  CHECK (has_successor IN (0, 1));
ALTER TABLE tasks ADD COLUMN snoozed_until TEXT;
CREATE INDEX tasks_by_snoozed_until ON tasks (snoozed_until) WHERE snoozed_until IS NOT NULL;
`;
