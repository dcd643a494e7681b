// The durations in the delivery rules. The Kotlin core has the same ones.
import { HOUR, MINUTE } from '../days';

export const LATE_AFTER = 15 * MINUTE;
export const SNOOZE_FOR = 10 * MINUTE;
export const RING_FOR = 5 * MINUTE;
export const MAX_SELF_SNOOZES = 2;
export const QUIET_AFTER_BOOT = MINUTE / 2;

// No change of time zone moves the clock this far, so the clock must have been wrong.
export const WRONG_CLOCK_GAP = 48 * HOUR;

export const HISTORY_DAYS = 30;
