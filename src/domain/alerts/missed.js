// How missed alerts reach the owner.
import { bySoonest } from './mirror';

/** By reminder id, the latest of these alerts, which stands for that reminder's others. */
export const latestByReminder = (alerts) =>
  new Map([...alerts].sort(bySoonest).map((alert) => [alert.reminderId, alert]));

export const textOf = ({ alert, missed }) =>
  missed
    ? { title: alert.missedTitle, body: alert.missedBody }
    : { title: alert.title, body: alert.body };
