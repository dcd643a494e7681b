// Turns the phone's settings into a list of problems, worst first.

export const CHECKS = [
  'notifications',
  'sync',
  'channels',
  'battery',
  'exactAlarms',
  'alarmAccess',
  'alarmVolume',
  'doNotDisturb',
  'fullScreen',
  'hibernation',
];

const ALARM_CHECKS = ['exactAlarms', 'alarmAccess', 'alarmVolume', 'doNotDisturb', 'fullScreen'];

// Brands that share a system share its advice.
const ADVICE_BY_MAKER = {
  xiaomi: 'xiaomi',
  redmi: 'xiaomi',
  poco: 'xiaomi',
  samsung: 'samsung',
  huawei: 'huawei',
  honor: 'huawei',
  oppo: 'oppo',
  oneplus: 'oppo',
  realme: 'oppo',
  vivo: 'vivo',
  iqoo: 'vivo',
  asus: 'asus',
};

export const findProblems = (checks) => CHECKS.filter((check) => checks[check] === false);

/** Alarm settings are no problem to an owner who has no alarm. */
export const relevantProblems = (problems, usesAlarms) =>
  problems.filter((check) => usesAlarms || !ALARM_CHECKS.includes(check));

export const alarmProblems = (problems) =>
  problems.filter((check) => check === 'notifications' || ALARM_CHECKS.includes(check));

export const adviceFor = (maker) => ADVICE_BY_MAKER[maker] ?? null;
