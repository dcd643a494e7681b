export const MAX_EVENTS = 10_000;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_REMINDERS = 5;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_OFFSET = { days: 365, weeks: 52 };
export const MIN_YEAR = 1000;
export const MAX_YEAR = 2999;
