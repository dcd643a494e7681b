// What column headings, types and repeats are called in the app's 11 languages and in other apps.
import { fold } from '../text';

const TYPES = {
  birthday: `birthday, birthdays, bday, geburtstag, geburtstage, cumpleaños, cumple, anniversaire,
    जन्मदिन, compleanno, 誕生日, urodziny, aniversário, день рождения, др, 生日`,
  anniversary: `anniversary, anniversaries, wedding anniversary, jahrestag, hochzeitstag, jubiläum,
    aniversario, aniversario de boda, anniversaire de mariage, सालगिरह, वर्षगांठ, वर्षगाँठ,
    anniversario, 記念日, 結婚記念日, rocznica, rocznica ślubu, aniversário de casamento, годовщина,
    годовщина свадьбы, 纪念日, 周年纪念日, 结婚纪念日`,
  name_day: `name day, namenstag, onomástica, नाम दिवस, onomastico, 聖名祝日, 名前の日, imieniny,
    dia do nome, onomástico, именины, 命名日`,
  obligation: `obligation, deadline, due date, frist, verpflichtung, fällig am, obligación, plazo,
    fecha límite, vencimiento, échéance, date limite, दायित्व, समय सीमा, scadenza, impegno, 期限,
    締め切り, zobowiązanie, obrigação, prazo, обязательство, срок, 截止日期`,
};

// These name a type when they fill a cell, but mean other things inside a title.
const TYPES_ALONE = {
  anniversary: 'wedding, hochzeit, boda, mariage, शादी, matrimonio, ślub, casamento, свадьба',
  name_day: 'santo, fête',
  obligation: 'due',
};

const RECURRENCES = {
  none: `none, no, false, never, once, one time, does not repeat, keine, nein, nie, einmalig, nunca,
    una vez, non, jamais, une fois, नहीं, एक बार, mai, una volta, なし, nigdy, jednorazowo, não,
    uma vez, нет, однократно, 不重复, 无`,
  daily: `daily, every day, täglich, diario, diaria, cada día, quotidien, tous les jours, दैनिक,
    रोज़, giornaliero, ogni giorno, 毎日, codziennie, diariamente, ежедневно, каждый день, 每天`,
  weekly: `weekly, every week, wöchentlich, semanal, cada semana, hebdomadaire, chaque semaine,
    साप्ताहिक, settimanale, ogni settimana, 毎週, co tydzień, semanalmente, еженедельно,
    каждую неделю, 每周`,
  monthly: `monthly, every month, monatlich, mensual, cada mes, mensuel, tous les mois, मासिक,
    हर महीने, mensile, ogni mese, 毎月, co miesiąc, mensal, mensalmente, ежемесячно, каждый месяц,
    每月`,
  yearly: `yearly, annual, annually, every year, jährlich, anual, cada año, annuel, tous les ans,
    वार्षिक, हर साल, annuale, ogni anno, 毎年, co rok, co roku, anualmente, ежегодно, каждый год, 每年`,
};

const BIRTH_DATE_HEADINGS = `date of birth, birth date, birthday date, dob, born, geburtsdatum,
  geboren, geboren am, fecha de nacimiento, nacimiento, date de naissance, naissance,
  date d'anniversaire, जन्म तिथि, जन्म तारीख, data di nascita, 生年月日, data urodzenia, data urodzin,
  data de nascimento, nascimento, data de aniversário, fecha de cumpleaños,
  дата рождения, 出生日期`;

const HEADINGS = {
  title: `title, subject, titel, betreff, título, asunto, titre, शीर्षक, titolo, タイトル, 件名, tytuł,
    nazwa, название, тема, 标题, 名称`,
  name: `name, names, full name, display name, person, who, nombre, nombre completo, nom,
    nom complet, नाम, पूरा नाम, nome, nome completo, nome e cognome, 名前, 氏名, お名前,
    imię i nazwisko, osoba, имя, фио, 姓名, 名字`,
  firstName: 'first name, given name, forename, vorname, prénom, पहला नाम, 名, imię, primeiro nome',
  middleName: 'middle name, additional name, отчество',
  lastName: `last name, family name, surname, nachname, familienname, apellido, apellidos,
    nom de famille, उपनाम, cognome, 姓, nazwisko, sobrenome, фамилия, 姓氏`,
  otherName: 'nickname, organization name, organization - name, company',
  occasion: `event, event name, occasion, ereignis, anlass, evento, ocasión, événement, अवसर,
    イベント, wydarzenie, okazja, событие, повод, 事件`,
  date: 'date, start date, event date, when, datum, fecha, तारीख, तिथि, दिनांक, data, 日付, дата, 日期',
  day: 'day, tag, día, jour, दिन, giorno, 日, dzień, день, число',
  month: 'month, monat, mes, mois, महीना, mese, 月, miesiąc, месяц',
  year: `year, birth year, year of birth, jahr, geburtsjahr, año, année, वर्ष, साल, anno, 年, rok,
    год, год рождения, 年份`,
  time: 'time, start time, uhrzeit, zeit, hora, heure, समय, ora, 時刻, 時間, godzina, время, 时间',
  type: `type, event type, kind, typ, art, tipo, प्रकार, 種類, rodzaj, тип, 类型`,
  recurrence: `recurrence, repeat, repeats, frequency, wiederholung, repetición, répétition, दोहराव,
    ripetizione, 繰り返し, powtarzanie, repetição, повтор, 重复`,
  contact:
    'contact, contact name, kontakt, contacto, संपर्क, contatto, 連絡先, contato, контакт, 联系人',
  mobile: `mobile, mobile phone, mobile number, cell, cell phone, whatsapp, handy, mobil, móvil,
    celular, portable, मोबाइल, cellulare, 携帯電話, komórka, telemóvel, мобильный, 手机, 手机号`,
  phone: `phone, phone number, phone no, phone - value, primary phone, home phone, business phone,
    telephone, tel, telefon, telefonnummer, teléfono, numéro de téléphone, फ़ोन, फोन, 電話, 電話番号,
    numer telefonu, telefone, телефон, номер телефона, 电话, 电话号码`,
  notes: `notes, note, comment, comments, description, remarks, notiz, notizen, bemerkung,
    bemerkungen, nota, notas, comentarios, remarques, नोट, नोट्स, टिप्पणी, メモ, 備考, notatki, uwagi,
    observações, заметки, примечание, комментарий, 备注`,
  reminders: 'reminders',
  // Birday's mark for whether the year in its date is real.
  yearIsKnown: 'yearMatter',
  // Google Contacts lists dates other than the birthday in numbered pairs of columns.
  extraLabel: 'event - label, event - type',
  extraDate: 'event - value',
};

const PUNCTUATION_AND_DIGITS = /[^\p{L}\p{M}]+/gu;
const WRITTEN_WITHOUT_SPACES = /[\u3040-\u9fff]/;
const LONGEST_PHRASE = 200;

const lowerCase = (text) => text.normalize().toLowerCase();
const lettersOf = (text) => text.replace(PUNCTUATION_AND_DIGITS, '');

const phrasesOf = (table) =>
  Object.entries(table).flatMap(([meaning, list]) =>
    list.split(',').map((phrase) => ({ phrase: phrase.trim(), meaning })),
  );

// Accents count first, as "aniversário" is a birthday and the Spanish "aniversario" is not.
function createLookUp(...tables) {
  const indexBy = (simplify) =>
    new Map(tables.flatMap(phrasesOf).map((it) => [lettersOf(simplify(it.phrase)), it.meaning]));
  // Built when a file is first read, and not at every start of the app.
  let indexes = null;
  return (text) => {
    if (text === '' || text.length > LONGEST_PHRASE) return undefined;
    indexes ??= [lowerCase, fold].map(indexBy);
    const [withAccents, withoutAccents] = indexes;
    return withAccents.get(lettersOf(lowerCase(text))) ?? withoutAccents.get(lettersOf(fold(text)));
  };
}

const findHeading = createLookUp(TYPES, TYPES_ALONE, { birthday: BIRTH_DATE_HEADINGS }, HEADINGS);
const findRecurrence = createLookUp(RECURRENCES);

/** A key of HEADINGS, or an event type for a column of such dates. Hints in brackets don't count. */
export const columnNamed = (heading) => findHeading(heading.split(/[(（[]/, 1)[0]);

export const typeNamed = createLookUp(TYPES, TYPES_ALONE);

/** A number, as in "every 2 week", makes it a repeat that we do not have. */
export const recurrenceNamed = (text) => (/\p{N}/u.test(text) ? undefined : findRecurrence(text));

const TITLE_WORDS = phrasesOf(TYPES)
  .sort((a, b) => b.phrase.length - a.phrase.length)
  .map(({ phrase, meaning }) => ({
    word: WRITTEN_WITHOUT_SPACES.test(phrase) ? phrase : ` ${phrase} `,
    type: meaning,
  }));

/** The type that a title such as "Ana's birthday" mentions. The longest phrase wins. */
export function typeMentionedIn(title) {
  const words = lowerCase(` ${title.slice(0, LONGEST_PHRASE)} `).replace(
    PUNCTUATION_AND_DIGITS,
    ' ',
  );
  return TITLE_WORDS.find(({ word }) => words.includes(word))?.type;
}
