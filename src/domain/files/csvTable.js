// Finds the table in CSV text: its delimiter, its headings and its rows with their line numbers.
import Papa from 'papaparse';
import { EVENT_TYPES } from '../eventSchema';
import { CSV_COLUMNS, withoutApostrophe } from './csvFormat';
import { checkEventCount, FileError } from './FileError';
import { countLineEnds } from './fileText';
import { columnNamed } from './words';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const NAME_COLUMNS = ['title', 'name', 'firstName', 'lastName', 'otherName', 'occasion', 'contact'];
const DATE_COLUMNS = ['date', 'extraDate', ...EVENT_TYPES];
const FREE_TEXT_COLUMNS = ['title', 'contact', 'phone', 'notes'];

const isHeader = (columns) =>
  columns.some((column) => NAME_COLUMNS.includes(column)) &&
  (columns.some((column) => DATE_COLUMNS.includes(column)) ||
    (columns.includes('day') && columns.includes('month')));

// Splitting at LF also serves files that mix it with CRLF, as the CR is trimmed later.
const newlineOf = (text) => (text.match(/\r{0,2}\n|\r/)?.[0] === '\r' ? '\r' : '\n');

// Papa Parse's own guess at the delimiter fails on two columns under a title line.
function findHeader(text, newline) {
  for (const delimiter of DELIMITERS) {
    let header = null;
    Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline,
      step({ data: headings, meta }, parser) {
        const columns = headings.map(columnNamed);
        if (!isHeader(columns)) return;
        header = { delimiter, headings, columns, end: meta.cursor };
        parser.abort();
      },
    });
    if (header) return header;
  }
  return null;
}

// People type `Ben, "cake, no nuts"`, but a quote opens a cell only right after the delimiter.
const closeUpQuotes = (text, delimiter) =>
  text.replace(new RegExp(`[${delimiter}] +"(?!")`, 'g'), `${delimiter}"`);

const withPlainSpacing = (cell) => cell.trim().replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');

function readRows(text, dialect, firstLine) {
  const rows = [];
  function addRow(line, cells, errors) {
    if (cells.every((cell) => cell.trim() === '')) return;
    rows.push({ line, cells, hasStrayQuote: errors.length > 0 });
    checkEventCount(rows.length);
  }

  let line = firstLine;
  let position = 0;
  Papa.parse(text, {
    ...dialect,
    // Fast mode splits the whole text before the first step, which would delay a refusal.
    fastMode: false,
    step({ data, errors, meta }) {
      const source = text.slice(position, meta.cursor);
      if (errors.length === 0) {
        addRow(line, data, errors);
      } else {
        // A stray quote swallows the rows after it, so read each of those lines on its own.
        source.split(dialect.newline).forEach((single, index) => {
          const result = Papa.parse(single, dialect);
          addRow(line + index, result.data[0] ?? [], result.errors);
        });
      }
      line += countLineEnds(source, dialect.newline);
      position = meta.cursor;
    },
  });
  return rows;
}

/**
 * `columns` holds what each heading means (see `columnNamed`), and each of the `rows` is
 * `{ line, cells, isBroken }` with one cell for every column.
 */
export function readTable(text) {
  const newline = newlineOf(text);
  const header = findHeader(text, newline);
  if (!header) throw new FileError('noColumns');
  const { delimiter, headings, columns, end } = header;

  // In our own export, spaces around free text are the owner's and not strays.
  const isOurs = headings.join().trimEnd() === CSV_COLUMNS.join();
  const tidy = (column, cell = '') =>
    isOurs && FREE_TEXT_COLUMNS.includes(column) ? cell : withPlainSpacing(cell);

  const body = isOurs ? text.slice(end) : closeUpQuotes(text.slice(end), delimiter);
  const firstLine = countLineEnds(text.slice(0, end), newline) + 1;
  const rows = readRows(body, { delimiter, newline }, firstLine).map((row) => ({
    line: row.line,
    cells: columns.map((column, index) => withoutApostrophe(tidy(column, row.cells[index]))),
    isBroken: row.hasStrayQuote || row.cells.slice(columns.length).join('').trim() !== '',
  }));
  return { columns, rows };
}
