import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExerciseId } from '@/content/types';
import type { LocalDate } from '@/lib/dates/local-date';

export type TabRoutes = {
  Today: undefined;
  Library: undefined;
  /** Without `weekStart`, the current week is shown. */
  Plan: { weekStart?: LocalDate } | undefined;
  Programs: undefined;
  Logbook: undefined;
};

/** A screen that writes receives its `horseId`, so a change of selection cannot redirect it. */
export type StackRoutes = {
  Disclaimer: undefined;
  FirstHorse: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  NewHorse: undefined;
  HorseProfile: { horseId: string };
  Session: { horseId: string; isNew: boolean };
  NewLog: { horseId: string };
  LogEntry: { logId: string };
  ExerciseDetail: { exerciseId: ExerciseId };
  PlanDay: { horseId: string; date: LocalDate };
  AddToPlan: { horseId: string; exerciseId: ExerciseId };
  ScheduleProgram: { horseId: string };
  Progress: undefined;
  Reminders: undefined;
  Paywall: undefined;
  Settings: undefined;
  Restore: undefined;
};

/** Screens that hold a running session or unsaved input. */
export const EDITING_ROUTES: readonly (keyof StackRoutes)[] = [
  'Session',
  'NewHorse',
  'HorseProfile',
  'NewLog',
  'LogEntry',
  'PlanDay',
  'ScheduleProgram',
  'Restore',
];

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
