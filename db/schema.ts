import { relations, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { LIMITS } from '@/constants/limits';
import type { GoalId } from '@/content/types';

import {
  LOCK_REASONS,
  LOG_SOURCES,
  PLAN_DAY_TYPES,
  REMINDER_OFFSETS,
  type LogDraft,
  type Mood,
  type ReminderOffset,
  type SessionStep,
} from './column-types';

// Instants are epoch milliseconds. Calendar dates are 'yyyy-MM-dd' and clock times 'HH:mm'.

function isBetween(value: SQLWrapper, minimum: number, maximum: number): SQL {
  return sql`${value} BETWEEN ${minimum} AND ${maximum}`.inlineParams();
}

function isOneOf(value: SQLWrapper, options: readonly (string | number)[]): SQL {
  return sql`${value} IN ${options}`.inlineParams();
}

function isNote(column: SQLWrapper): SQL {
  return isBetween(sql`length(${column})`, 0, LIMITS.maxNoteLength);
}

export const horses = sqliteTable(
  'horses',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    birthYear: integer('birth_year'),
    goals: text('goals', { mode: 'json' }).$type<GoalId[]>().notNull(),
    limitations: text('limitations'),
    vetNote: text('vet_note'),
    healthFlag: integer('health_flag', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
    isActive: integer('is_active', { mode: 'boolean' }).notNull(),
    warmUpFirst: integer('warm_up_first', { mode: 'boolean' }).notNull(),
    excludedExerciseIds: text('excluded_exercise_ids', { mode: 'json' })
      .$type<string[]>()
      .notNull(),
  },
  (table) => [
    check('horses_name', isBetween(sql`length(${table.name})`, 1, LIMITS.maxNameLength)),
    check('horses_limitations', isNote(table.limitations)),
    check('horses_vet_note', isNote(table.vetNote)),
    uniqueIndex('horses_single_active')
      .on(table.isActive)
      .where(sql`is_active = 1`),
  ],
);

const horseOwnedColumns = {
  id: text('id').primaryKey(),
  horseId: text('horse_id')
    .notNull()
    .references(() => horses.id, { onDelete: 'cascade' }),
};

export const planDays = sqliteTable(
  'plan_days',
  {
    ...horseOwnedColumns,
    date: text('date').notNull(),
    type: text('type', { enum: PLAN_DAY_TYPES }).notNull(),
    time: text('time'),
    programSessionId: text('program_session_id'),
  },
  (table) => [
    check('plan_days_type', isOneOf(table.type, PLAN_DAY_TYPES)),
    uniqueIndex('plan_days_horse_date').on(table.horseId, table.date),
  ],
);

export const planItems = sqliteTable(
  'plan_items',
  {
    planDayId: text('plan_day_id')
      .notNull()
      .references(() => planDays.id, { onDelete: 'cascade' }),
    order: integer('order').notNull(),
    exerciseId: text('exercise_id').notNull(),
    reps: integer('reps').notNull(),
    holdSeconds: integer('hold_seconds').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planDayId, table.order] }),
    check('plan_items_order', isBetween(table.order, 0, LIMITS.maxItemCount - 1)),
    check('plan_items_reps', isBetween(table.reps, 1, LIMITS.maxReps)),
    check('plan_items_hold', isBetween(table.holdSeconds, 0, LIMITS.maxHoldSeconds)),
  ],
);

export const sessionLogs = sqliteTable(
  'session_logs',
  {
    ...horseOwnedColumns,
    date: integer('date').notNull(),
    // The date and time where the session took place, so that travel never moves an entry.
    localDate: text('local_date').notNull(),
    localTime: text('local_time').notNull(),
    durationSec: integer('duration_sec').notNull(),
    source: text('source', { enum: LOG_SOURCES }).notNull(),
    programSessionId: text('program_session_id'),
    mood: integer('mood').$type<Mood>().notNull(),
    notes: text('notes'),
  },
  (table) => [
    check('session_logs_duration', isBetween(table.durationSec, 0, LIMITS.maxDurationMinutes * 60)),
    check('session_logs_source', isOneOf(table.source, LOG_SOURCES)),
    check('session_logs_mood', isBetween(table.mood, 1, 5)),
    check('session_logs_notes', isNote(table.notes)),
    index('session_logs_horse_date').on(table.horseId, table.date, table.id),
    index('session_logs_horse_local_date').on(table.horseId, table.localDate),
    index('session_logs_horse_program').on(table.horseId, table.programSessionId),
  ],
);

export const logItems = sqliteTable(
  'log_items',
  {
    logId: text('log_id')
      .notNull()
      .references(() => sessionLogs.id, { onDelete: 'cascade' }),
    order: integer('order').notNull(),
    exerciseId: text('exercise_id').notNull(),
    repsDone: integer('reps_done').notNull(),
    skipped: integer('skipped', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.logId, table.order] }),
    check('log_items_reps', isBetween(table.repsDone, 0, LIMITS.maxReps)),
  ],
);

export const reminders = sqliteTable(
  'reminders',
  {
    ...horseOwnedColumns,
    offsetMin: integer('offset_min').$type<ReminderOffset>().notNull(),
    enabled: integer('enabled', { mode: 'boolean' }).notNull(),
    scheduledIds: text('scheduled_ids', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    check('reminders_offset', isOneOf(table.offsetMin, REMINDER_OFFSETS)),
    uniqueIndex('reminders_horse_offset').on(table.horseId, table.offsetMin),
  ],
);

export const entitlements = sqliteTable('entitlements', {
  productId: text('product_id').primaryKey(),
  fullUnlocked: integer('full_unlocked', { mode: 'boolean' }).notNull(),
  transactionId: text('transaction_id'),
  verifiedAt: integer('verified_at'),
  /** First of the consecutive online responses that did not list the purchase. */
  firstAbsentAt: integer('first_absent_at'),
  /** Set from the moment of locking until the user dismisses the explanation. */
  lockReason: text('lock_reason', { enum: LOCK_REASONS }),
});

/** A session that is started but not logged. Its id becomes the log's id. */
export const unfinishedSessions = sqliteTable(
  'unfinished_sessions',
  {
    ...horseOwnedColumns,
    source: text('source', { enum: LOG_SOURCES }).notNull(),
    programSessionId: text('program_session_id'),
    steps: text('steps', { mode: 'json' }).$type<SessionStep[]>().notNull(),
    stepIndex: integer('step_index').notNull(),
    /** Dates the log. A rep counted after a long absence moves it to that visit. */
    startedAt: integer('started_at').notNull(),
    elapsedMs: integer('elapsed_ms').notNull(),
    lastActiveAt: integer('last_active_at').notNull(),
    /** True once the exercises are over and only the log entry remains. */
    isAwaitingLog: integer('is_awaiting_log', { mode: 'boolean' }).notNull(),
    logDraft: text('log_draft', { mode: 'json' }).$type<LogDraft>(),
  },
  (table) => [uniqueIndex('unfinished_sessions_horse').on(table.horseId)],
);

export const planDayRelations = relations(planDays, ({ many }) => ({ items: many(planItems) }));

export const planItemRelations = relations(planItems, ({ one }) => ({
  planDay: one(planDays, { fields: [planItems.planDayId], references: [planDays.id] }),
}));

export const sessionLogRelations = relations(sessionLogs, ({ many }) => ({
  items: many(logItems),
}));

export const logItemRelations = relations(logItems, ({ one }) => ({
  log: one(sessionLogs, { fields: [logItems.logId], references: [sessionLogs.id] }),
}));
