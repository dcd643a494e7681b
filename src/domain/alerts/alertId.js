// An alert's id says what it is, so planning twice gives the same ids.

export const alertId = (reminderId, { occursOn, fireAt }) => `${reminderId}@${occursOn}@${fireAt}`;

export function alertIdParts(id) {
  const [reminderId, occursOn, fireAt] = id.split('@');
  return { reminderId, occursOn, fireAt };
}
