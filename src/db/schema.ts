// The typed view of the tables. Constraints and indexes are declared in migrations/.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { REMINDER_OFFSETS } from '@/domain/reminders';
import { PRIORITIES, REPEAT_FREQUENCIES, TASK_SOURCES, TASK_STATUSES } from '@/domain/task';

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  normalizedName: text('normalized_name').notNull(),
});

export const tags = sqliteTable('tags', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  normalizedName: text('normalized_name').notNull(),
  color: text('color').notNull(),
});

export const tasks = sqliteTable('tasks', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  description: text('description').notNull(),
  notes: text('notes').notNull(),
  status: text('status', { enum: TASK_STATUSES }).notNull(),
  priority: text('priority', { enum: PRIORITIES }).notNull(),
  dueAt: text('due_at'),
  categoryId: text('category_id'),
  sortIndex: integer('sort_index').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  completedAt: text('completed_at'),
  source: text('source', { enum: TASK_SOURCES }).notNull(),
  phase: text('phase'),
  repeatFrequency: text('repeat_frequency', { enum: REPEAT_FREQUENCIES }),
  repeatAnchorAt: text('repeat_anchor_at'),
  hasSuccessor: integer('has_successor', { mode: 'boolean' }).notNull(),
  snoozedUntil: text('snoozed_until'),
});

export const subtasks = sqliteTable('subtasks', {
  id: text('id').notNull(),
  taskId: text('task_id').notNull(),
  title: text('title').notNull(),
  done: integer('done', { mode: 'boolean' }).notNull(),
  sortIndex: integer('sort_index').notNull(),
});

export const taskTags = sqliteTable('task_tags', {
  taskId: text('task_id').notNull(),
  tagId: text('tag_id').notNull(),
  sortIndex: integer('sort_index').notNull(),
});

export const taskDependencies = sqliteTable('task_dependencies', {
  taskId: text('task_id').notNull(),
  dependsOnId: text('depends_on_id').notNull(),
  sortIndex: integer('sort_index').notNull(),
});

/** `foldText` of a task's title, description, notes and subtask titles, one per line. */
export const taskSearch = sqliteTable('task_search', {
  taskId: text('task_id').primaryKey(),
  text: text('text').notNull(),
});

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  taskId: text('task_id'),
  offset: text('reminder_offset', { enum: REMINDER_OFFSETS }),
  fireAt: text('fire_at').notNull(),
  contentKey: text('content_key').notNull(),
});

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});

export const aiRequests = sqliteTable('ai_requests', {
  id: text('id').primaryKey(),
  mode: text('mode', { enum: ['create', 'plan', 'analyze', 'voice'] }).notNull(),
  prompt: text('prompt').notNull(),
  status: text('status', { enum: ['pending', 'succeeded', 'failed'] }).notNull(),
  createdAt: text('created_at').notNull(),
  errorMessage: text('error_message'),
});

/** At most one row, with id 1. */
export const entitlement = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  status: text('status', { enum: ['none', 'trial', 'active', 'expired'] }).notNull(),
  plan: text('plan', { enum: ['monthly', 'yearly'] }),
  trialEndsAt: text('trial_ends_at'),
  periodEndsAt: text('period_ends_at'),
  lastVerifiedAt: text('last_verified_at').notNull(),
  hasUsedTrial: integer('has_used_trial', { mode: 'boolean' }).notNull(),
});
