const PLACES = ['allowsAlert', 'allowsDisplayOnLockScreen', 'allowsDisplayInNotificationCenter'];

/** iOS still calls it granted when the owner has unticked every place where one could appear. */
export const showsNotifications = ({ granted, ios }) =>
  granted && !PLACES.every((place) => ios[place] === false);
