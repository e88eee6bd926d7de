export const boardMigration = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  normalized_name TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  normalized_name TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL
) STRICT;

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
  status TEXT NOT NULL CHECK (status IN ('todo', 'in_progress', 'blocked', 'done')),
  priority TEXT NOT NULL CHECK (priority IN ('high', 'medium', 'low')),
  due_at TEXT,
  category_id TEXT REFERENCES categories (id) ON DELETE SET NULL,
  sort_index INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  completed_at TEXT,
  source TEXT NOT NULL CHECK (source IN ('manual', 'share', 'ai', 'voice')),
  phase TEXT,
  description TEXT NOT NULL CHECK (length(description) <= 5000),
  notes TEXT NOT NULL CHECK (length(notes) <= 10000),
  CHECK ((status = 'done') = (completed_at IS NOT NULL))
) STRICT;
CREATE INDEX tasks_by_column ON tasks (status, sort_index, id, priority);
CREATE INDEX tasks_by_category ON tasks (category_id);
CREATE INDEX open_tasks_by_due_at ON tasks (due_at, id) WHERE status != 'done';
CREATE INDEX tasks_by_completed_at ON tasks (completed_at, created_at, due_at)
  WHERE completed_at IS NOT NULL;

CREATE TABLE subtasks (
  task_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  sort_index INTEGER NOT NULL,
  PRIMARY KEY (task_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE task_tags (
  task_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  PRIMARY KEY (task_id, tag_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX task_tags_by_tag ON task_tags (tag_id);

CREATE TABLE task_dependencies (
  task_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  depends_on_id TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  PRIMARY KEY (task_id, depends_on_id),
  CHECK (task_id != depends_on_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX task_dependencies_by_target ON task_dependencies (depends_on_id);

CREATE TABLE task_search (
  task_id TEXT PRIMARY KEY REFERENCES tasks (id) ON DELETE CASCADE,
  text TEXT NOT NULL
) STRICT;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  task_id TEXT REFERENCES tasks (id) ON DELETE CASCADE,
  reminder_offset TEXT CHECK (reminder_offset IN ('day', 'hour', 'snooze')),
  fire_at TEXT NOT NULL,
  content_key TEXT NOT NULL
) STRICT;
CREATE INDEX reminders_by_task ON reminders (task_id);

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE ai_requests (
  id TEXT PRIMARY KEY,
  mode TEXT NOT NULL CHECK (mode IN ('create', 'plan', 'analyze', 'voice')),
  prompt TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  created_at TEXT NOT NULL,
  error_message TEXT
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  status TEXT NOT NULL CHECK (status IN ('none', 'trial', 'active', 'expired')),
  plan TEXT CHECK (plan IN ('monthly', 'yearly')),
  trial_ends_at TEXT,
  period_ends_at TEXT,
  last_verified_at TEXT NOT NULL,
  has_used_trial INTEGER NOT NULL CHECK (has_used_trial IN (0, 1))
) STRICT;
`;
