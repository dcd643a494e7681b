// What falls due, found the slow way: every reminder is asked about every day.
import { DAY, instantIn } from './zones';

function occursOn(event, midnight) {
  const start = event.year === null ? -Infinity : Date.UTC(event.year, event.month - 1, event.day);
  if (midnight < start) return false;
  const date = new Date(midnight);
  const endsMonth = new Date(midnight + DAY).getUTCDate() === 1;
  const isItsDay = date.getUTCDate() === event.day || (endsMonth && date.getUTCDate() < event.day);
  return {
    none: midnight === start,
    daily: true,
    weekly: date.getUTCDay() === new Date(start).getUTCDay(),
    monthly: isItsDay,
    yearly: isItsDay && date.getUTCMonth() + 1 === event.month,
  }[event.recurrence];
}

const dayAt = (midnight) => new Date(midnight).toISOString().slice(0, 10);

function firingsOn(midnight, events, zone) {
  return events.flatMap((event) =>
    event.reminders.flatMap(({ id: reminderId, offsetValue, offsetUnit, time }) => {
      const occasion = midnight + offsetValue * (offsetUnit === 'weeks' ? 7 : 1) * DAY;
      if (!occursOn(event, occasion)) return [];
      const fireAt = `${dayAt(midnight)}T${time}`;
      const id = `${reminderId}@${dayAt(occasion)}@${fireAt}`;
      return [{ id, reminderId, eventId: event.id, fireAt, dueAt: instantIn(zone, fireAt) }];
    }),
  );
}

export function calendarOf(events) {
  const known = new Map();

  function firingsIn(zone, midnight) {
    const key = `${zone} ${midnight}`;
    if (!known.has(key)) known.set(key, firingsOn(midnight, events, zone));
    return known.get(key);
  }

  return {
    has: (eventId) => events.some(({ id }) => id === eventId),

    /** Firings that were ahead at one reading of the clock, `{ at, zone }`, and not at the next. */
    between(from, to) {
      const wasAhead = ({ fireAt, dueAt }) =>
        (from.zone === to.zone ? dueAt : instantIn(from.zone, fireAt)) > from.at;
      const firings = [];
      // No zone is a whole day away from UTC.
      for (let day = from.at - (from.at % DAY) - DAY; day <= to.at + DAY; day += DAY) {
        firings.push(...firingsIn(to.zone, day).filter((it) => it.dueAt <= to.at && wasAhead(it)));
      }
      return firings;
    },
  };
}
