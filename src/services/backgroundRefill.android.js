/** Android holds over a year of alerts and re-arms them itself, so there is nothing to top up. */
export function registerBackgroundRefill() {}
