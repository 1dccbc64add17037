import { findProgramSession } from '@/content/winter-program';
import type { PlanDay } from '@/db/records';
import type { LocalTime } from '@/lib/dates/local-date';
import { DEFAULT_SESSION_TIME } from '@/lib/plan/plan-rules';

import type { DefaultSession } from './default-session';
import { resolveItems, type SessionOutline } from './session-outline';

/** What Today offers. */
export type Agenda =
  | { type: 'rest' | 'riding'; outline: null }
  | { type: 'planned'; outline: SessionOutline; time: LocalTime }
  | { type: 'default'; outline: DefaultSession };

/** Calls `buildFallback` without a plan, or if none of the planned exercises exists. */
export function buildAgenda(day: PlanDay | undefined, buildFallback: () => DefaultSession): Agenda {
  if (day && day.type !== 'session') return { type: day.type, outline: null };

  const items = resolveItems(day?.items ?? []).map(({ item }) => item);
  if (!day || items.length === 0) return { type: 'default', outline: buildFallback() };

  const { programSessionId } = day;
  const outline: SessionOutline = {
    source: programSessionId ? 'program' : 'plan',
    programSessionId,
    setting: findProgramSession(programSessionId)?.setting ?? null,
    items,
  };
  return { type: 'planned', outline, time: day.time ?? DEFAULT_SESSION_TIME };
}
