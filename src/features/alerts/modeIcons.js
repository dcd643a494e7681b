export const MODE_ICONS = { notification: 'bell-outline', alarm: 'alarm' };
