export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { field: 10, card: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET = 48;

// Lets the last row scroll clear of the add button, also when a snackbar has lifted it.
export const LIST_END_SPACE = 168;
