// The words found in written dates, in the app's 11 languages.
import { fold } from './text';

// One line a month. Polish and Russian use a second form after a day; Chinese and Japanese count.
const MONTH_NAMES = [
  'january januar jänner enero janvier gennaio styczeń stycznia janeiro январь января जनवरी जन',
  'february februar febrero février febbraio luty lutego fevereiro февраль февраля फ़रवरी फरवरी',
  'march märz maerz mrz marzo mars marzec marca março март марта मार्च',
  'april abril avril aprile kwiecień kwietnia апрель апреля अप्रैल',
  'may mai mayo maggio maj maja maio май мая मई',
  'june juni junio juin giugno czerwiec czerwca junho июнь июня जून',
  'july juli julio juillet luglio lipiec lipca julho июль июля जुलाई',
  'august agosto août sierpień sierpnia август августа अगस्त अग',
  'september septiembre setiembre septembre settembre wrzesień września setembro сентябрь сентября सितंबर सितम्बर',
  'october oktober octubre octobre ottobre październik października outubro октябрь октября अक्टूबर अक्तूबर',
  'november noviembre novembre listopad listopada novembro ноябрь ноября नवंबर नवम्बर नव',
  'december dezember diciembre décembre dicembre grudzień grudnia dezembro декабрь декабря दिसंबर दिसम्बर',
];
const SHORTEST_ABBREVIATION = 3;

const WEEKDAYS = `
  monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lunes martes miércoles jueves viernes sábado domingo
  lundi mardi mercredi jeudi vendredi samedi dimanche
  सोमवार मंगलवार बुधवार गुरुवार शुक्रवार शनिवार रविवार
  lunedì martedì mercoledì giovedì venerdì sabato domenica
  poniedziałek wtorek środa czwartek piątek sobota niedziela
  segunda terça quarta quinta sexta feira
  понедельник вторник среда четверг пятница суббота воскресенье`;
const JOINERS_AND_ENDINGS = 'the of st nd rd th den de del le er il º r roku г года го';

const wordsIn = (list) => fold(list).split(/\s+/);

const FILLERS = new Set(wordsIn(`${WEEKDAYS} ${JOINERS_AND_ENDINGS}`));
const MONTHS = MONTH_NAMES.map((names, index) => ({ month: index + 1, names: wordsIn(names) }));

/** Whether a folded word adds nothing to a date, like "Saturday", "of" or the "th" of "14th". */
export const isFiller = (word) => FILLERS.has(word);

/** The month (1–12) that a folded word names or abbreviates, or null. "jui" fits two, so none. */
export function monthNamed(word) {
  const fits = (name) =>
    word.length < SHORTEST_ABBREVIATION ? name === word : name.startsWith(word);
  const matches = MONTHS.filter(({ names }) => names.some(fits));
  return matches.length === 1 ? matches[0].month : null;
}
