import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { GOAL_IDS } from '@/content/types';
import { WINTER_PROGRAM } from '@/content/winter-program';
import type { PlanDayType } from '@/db/column-types';
import type { Horse, PlanDay, SessionLog } from '@/db/records';
import {
  addLocalDays,
  getWeekStart,
  listWeekDates,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '@/lib/dates/local-date';
import { outlineProgramSession } from '@/lib/program/program-rules';
import { buildDefaultSession } from '@/lib/session/default-session';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '@/lib/transfer/backup-schema';

const HORSE_NAMES = [
  'Birk',
  'Saga',
  'Freja',
  'Loke',
  'Tuuli',
  'Storm',
  'Vilma',
  'Odin',
  'Lumi',
  'Max',
];
const WEEK_PATTERN: PlanDayType[] = [
  'session',
  'riding',
  'session',
  'rest',
  'session',
  'riding',
  'rest',
];
const NOTES = [
  'Softer to the left today. Yawned after the stretches.',
  'Windy outside, so we stayed in the aisle.',
  'Took a while to settle, then worked well.',
  'Straighter in the rein-back along the wall.',
  null,
  null,
];
const LOGGED_PROGRAM_SESSION_COUNT = 4;

type PickRandom = <Item>(items: readonly Item[]) => Item;

interface DemoOptions {
  horseCount: number;
  /** In total, divided evenly between the horses. */
  logCount: number;
  seed: number;
  now: number;
}

function createHorse(index: number): Horse {
  return {
    id: `demo-horse-${index}`,
    name: HORSE_NAMES[index],
    birthYear: 2014 + index,
    goals: [GOAL_IDS[index % GOAL_IDS.length], GOAL_IDS[(index + 3) % GOAL_IDS.length]],
    limitations: index === 1 ? 'Stiffer to the right. Keep circles large.' : null,
    vetNote: null,
    healthFlag: false,
    createdAt: Date.UTC(2020, index),
    isActive: index === 0,
    warmUpFirst: false,
    excludedExerciseIds: [],
  };
}

function createLogs(
  horse: Horse,
  logCount: number,
  today: LocalDate,
  pickRandom: PickRandom,
): SessionLog[] {
  const programSessions = WINTER_PROGRAM.sessions.slice(0, LOGGED_PROGRAM_SESSION_COUNT).reverse();
  let localDate = today;
  return Array.from({ length: logCount }, (_, index) => {
    localDate = addLocalDays(localDate, -pickRandom([1, 1, 2, 2, 3]));
    const localTime = pickRandom(['08:15', '16:40', '17:30', '18:05']);
    const programSession = programSessions.at(index);
    const outline = programSession
      ? outlineProgramSession(programSession)
      : buildDefaultSession(horse, localDate, null);
    return {
      id: `${horse.id}-log-${index}`,
      horseId: horse.id,
      date: toInstant(localDate, localTime).getTime(),
      localDate,
      localTime,
      durationSec: pickRandom([17, 19, 21, 24, 26]) * 60,
      source: outline.source,
      programSessionId: outline.programSessionId,
      mood: pickRandom([2, 3, 4, 4, 4, 5, 5] as const),
      notes: pickRandom(NOTES),
      items: outline.items.map(({ exerciseId, reps }) => ({
        exerciseId,
        repsDone: reps,
        skipped: false,
      })),
    };
  });
}

/** Plans this week and the next. Today is always a session, so that there is one to start. */
function createPlanDays(horse: Horse, today: LocalDate): PlanDay[] {
  const weekStart = getWeekStart(today);
  const dates = [...listWeekDates(weekStart), ...listWeekDates(addLocalDays(weekStart, 7))];
  return dates.map((date, index) => {
    const type = date === today ? 'session' : WEEK_PATTERN[index % WEEK_PATTERN.length];
    return {
      id: `${horse.id}-${date}`,
      horseId: horse.id,
      date,
      type,
      time: type === 'session' ? '18:00' : null,
      programSessionId: null,
      items: type === 'session' ? buildDefaultSession(horse, date, null).items : [],
    };
  });
}

/** Generates a reproducible history, for the dev panel, the screenshots and the benchmark. */
export function createDemoBackup({ horseCount, logCount, seed, now }: DemoOptions): Backup {
  const generator = xoroshiro128plus(seed);
  const pickRandom: PickRandom = (items) => items[uniformInt(generator, 0, items.length - 1)];
  const today = toLocalDate(now);
  const horses = Array.from({ length: horseCount }, (_, index) => createHorse(index));
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    settings: { disclaimerAcceptedAt: now },
    horses,
    logs: horses.flatMap((horse) => createLogs(horse, logCount / horseCount, today, pickRandom)),
    planDays: horses.flatMap((horse) => createPlanDays(horse, today)),
    reminders: horses.map(({ id }) => ({
      id: `${id}-reminder`,
      horseId: id,
      offsetMin: 30,
      enabled: true,
    })),
  };
}
