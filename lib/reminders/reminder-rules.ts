import { subMinutes } from 'date-fns/subMinutes';

import type { Horse, PlanDay, Reminder } from '@/db/records';
import { toInstant, type LocalTime } from '@/lib/dates/local-date';
import { DEFAULT_SESSION_TIME } from '@/lib/plan/plan-rules';

export const MAX_SESSION_DAY_COUNT = 14;

/** iOS keeps at most 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;

/** The systems drop or reject a notification whose time passes while it is being scheduled. */
const MIN_LEAD_TIME_MS = 2000;

export interface HorseSchedule {
  horse: Pick<Horse, 'id' | 'name'>;
  enabledReminders: Pick<Reminder, 'id' | 'offsetMin'>[];
  /** Planned session days without a log, in date order. */
  sessionDays: Pick<PlanDay, 'date' | 'time'>[];
}

export interface ReminderNotification {
  reminderId: string;
  horse: HorseSchedule['horse'];
  sessionTime: LocalTime;
  triggerAt: number;
}

function listHorseNotifications(schedule: HorseSchedule, now: number): ReminderNotification[] {
  const upcomingSessions = schedule.sessionDays
    .map((day) => {
      const sessionTime = day.time ?? DEFAULT_SESSION_TIME;
      return { sessionTime, startsAt: toInstant(day.date, sessionTime) };
    })
    .filter(({ startsAt }) => startsAt.getTime() > now)
    .slice(0, MAX_SESSION_DAY_COUNT);

  return upcomingSessions.flatMap(({ sessionTime, startsAt }) =>
    schedule.enabledReminders.map((reminder) => ({
      reminderId: reminder.id,
      horse: schedule.horse,
      sessionTime,
      triggerAt: subMinutes(startsAt, reminder.offsetMin).getTime(),
    })),
  );
}

/** Computes every notification that should be pending at `now`, soonest first. */
export function computeNotifications(
  schedules: readonly HorseSchedule[],
  now: number,
): ReminderNotification[] {
  return schedules
    .flatMap((schedule) => listHorseNotifications(schedule, now))
    .filter((notification) => notification.triggerAt >= now + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_NOTIFICATION_COUNT);
}
