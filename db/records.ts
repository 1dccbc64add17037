import type * as schema from './schema';

export type Horse = typeof schema.horses.$inferSelect;

export type PlanItem = Omit<typeof schema.planItems.$inferSelect, 'planDayId' | 'order'>;
export type PlanDay = typeof schema.planDays.$inferSelect & { items: PlanItem[] };

export type LogItem = Omit<typeof schema.logItems.$inferSelect, 'logId' | 'order'>;
export type SessionLog = typeof schema.sessionLogs.$inferSelect & { items: LogItem[] };

export type Reminder = typeof schema.reminders.$inferSelect;

export type Entitlement = typeof schema.entitlements.$inferSelect;

export type UnfinishedSession = typeof schema.unfinishedSessions.$inferSelect;
