export {
  alertsSlice,
  answerAlarm,
  dismissMissed,
  missedDismissed,
  syncAlerts,
} from './alertsSlice';
export { AlarmNeeds } from './components/AlarmNeeds';
export { CheckRow } from './components/CheckRow';
export { HealthCard } from './components/HealthCard';
export { MissedCard } from './components/MissedCard';
export { ProblemBanner } from './components/ProblemBanner';
export { RingingAlarm } from './components/RingingAlarm';
export {
  askForNotifications,
  fixProblem,
  healthRead,
  healthSlice,
  selectRelevantProblems,
} from './healthSlice';
export { MODE_ICONS } from './modeIcons';
export { HealthScreen } from './screens/HealthScreen';
export { MissedScreen } from './screens/MissedScreen';
export { createAlertSync } from './sync/createAlertSync';
