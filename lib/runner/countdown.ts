import type { VoiceClipId } from '@/lib/sound/clips';

// Every `now` in lib/runner is a reading of the monotonic clock, in milliseconds.

export type CountdownPhase = 'prepare' | 'hold' | 'release' | 'sideChange' | 'finalRelease';

/** A clip to speak when `remainingMs` of the countdown is left. */
export interface Announcement {
  remainingMs: number;
  clip: VoiceClipId;
}

export interface Countdown {
  phase: CountdownPhase;
  durationMs: number;
  /** Time left at the last start or pause. */
  remainingMs: number;
  /** `null` while paused. */
  endsAt: number | null;
  /** Announcements not yet spoken, earliest first. */
  announcements: readonly Announcement[];
}

export function startCountdown(
  phase: CountdownPhase,
  seconds: number,
  now: number,
  announcements: readonly Announcement[] = [],
): Countdown {
  const durationMs = seconds * 1000;
  return { phase, durationMs, remainingMs: durationMs, endsAt: now + durationMs, announcements };
}

export function isRunning(countdown: Countdown | null): boolean {
  return countdown !== null && countdown.endsAt !== null;
}

export function getRemainingMs(countdown: Countdown, now: number): number {
  return countdown.endsAt === null ? countdown.remainingMs : Math.max(0, countdown.endsAt - now);
}

export function pauseCountdown(countdown: Countdown, now: number): Countdown {
  return { ...countdown, remainingMs: getRemainingMs(countdown, now), endsAt: null };
}

export function resumeCountdown(countdown: Countdown, now: number): Countdown {
  return isRunning(countdown) ? countdown : { ...countdown, endsAt: now + countdown.remainingMs };
}

/** Returns to the full duration. A paused countdown stays paused. */
export function resetCountdown(countdown: Countdown, now: number): Countdown {
  const endsAt = isRunning(countdown) ? now + countdown.durationMs : null;
  return { ...countdown, remainingMs: countdown.durationMs, endsAt };
}

/** The time of the next announcement or of the end, or `null` unless the countdown is running. */
export function getNextDeadline(countdown: Countdown | null): number | null {
  if (countdown === null || countdown.endsAt === null) return null;
  return countdown.endsAt - (countdown.announcements.at(0)?.remainingMs ?? 0);
}
