// Days and times as a locale writes them. On Hermes each Intl call is native, so results are kept.
import { dayParts, toDay, utcMidnight } from '../domain/days';
import { dayOf, timeOf, timeParts } from '../domain/wallTime';

export function createFormats({ tag, uses24Hours }) {
  // Formatting in UTC keeps a formatter right after the phone changes zone.
  function formatter(options, toUtc = utcMidnight) {
    const results = new Map();
    let intl = null;
    return (value) => {
      intl ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
      if (!results.has(value)) results.set(value, intl.format(toUtc(value)));
      return results.get(value);
    };
  }

  const shortDay = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const fullDay = formatter({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' });
  const monthOf = formatter({ month: 'long' });
  const shortMonthOf = formatter({ month: 'short' });
  const twelveHourTime = formatter({ hour: 'numeric', minute: '2-digit', hour12: true }, (time) => {
    const { hours, minutes } = timeParts(time);
    return Date.UTC(2000, 0, 1, hours, minutes);
  });

  const time = (value) => (uses24Hours ? value : twelveHourTime(value));
  const nearDay = (day, today) =>
    dayParts(day).year === dayParts(today).year ? shortDay(day) : fullDay(day);

  return {
    time,
    shortDay,
    fullDay,
    /** Names the year only when it is not this one. */
    nearDay,
    moment: (wallTime, today) => `${nearDay(dayOf(wallTime), today)}, ${time(timeOf(wallTime))}`,
    longDay: formatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    date: formatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    dayAndMonth: formatter({ day: 'numeric', month: 'long' }),
    monthAndYear: formatter({ month: 'long', year: 'numeric' }),
    weekdayLetter: formatter({ weekday: 'narrow' }),
    month: (month) => monthOf(toDay(2000, month, 1)),
    shortMonth: (month) => shortMonthOf(toDay(2000, month, 1)),
  };
}
