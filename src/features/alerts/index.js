export {
  alarmAnswered,
  alertsSlice,
  answerAlarm,
  dismissMissed,
  missedDismissed,
  syncAlerts,
} from './alertsSlice';
export {
  askForNotifications,
  fixProblem,
  healthRead,
  healthSlice,
  readHealth,
  selectHealth,
  selectProblems,
} from './healthSlice';
export { createAlertSync } from './sync/createAlertSync';
