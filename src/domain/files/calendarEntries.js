// Cuts a calendar into its entries for ical.js, which would refuse a whole file for one bad line.
import ICAL from 'ical.js';
import { checkEventCount } from './FileError';
import { countLineEnds } from './fileText';

const LINE_END = /\r\r\n|\r\n?/g;
// Spaces before a folded line are part of its text.
const TRAILING_SPACES = /[ \t]{1,8}\n(?![ \t])/g;
const BOUNDARY = /\n(BEGIN|END):(VEVENT|VTODO|VJOURNAL|VTIMEZONE)[ \t]*(?=\n|$)/gi;

/** Each block runs from its BEGIN line to its END line, or to the next block if that is missing. */
function findBlocks(text) {
  const entries = [];
  const zones = [];
  let open = null;
  let line = 1;
  let position = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    const [boundary, edge, name] = match.map((part) => part.toUpperCase());
    const start = match.index + 1;
    line += countLineEnds(text.slice(position, start), '\n');
    position = start;
    if (open) open.end = match.index + (edge === 'END' ? boundary.length : 0);
    open = edge === 'BEGIN' ? { line, start, end: undefined } : null;
    if (open) (name === 'VTIMEZONE' ? zones : entries).push(open);
    checkEventCount(entries.length);
  }
  const endsEarly = !open && !/END:VCALENDAR/i.test(text.slice(position));
  return { entries, zones, endsEarly };
}

/** A property's text, taken from a block that may not parse. */
export function rawValue(source, name) {
  const match = source
    .replace(/\n[ \t]/g, '')
    .match(new RegExp(`^${name}(?:;[^:\n]*)?:(.*)`, 'im'));
  return match ? match[1].replace(/\\([,;])/g, '$1').trim() : '';
}

/** Parses a zone when it is first needed, so a broken one fails only the entries that use it. */
function createZoneLookUp(sources) {
  const unparsed = new Map(sources.map((source) => [rawValue(source, 'TZID'), source]));
  const parsed = new Map();
  return (name) => {
    if (!unparsed.has(name)) return null;
    if (!parsed.has(name)) {
      parsed.set(name, new ICAL.Timezone(ICAL.Component.fromString(unparsed.get(name))));
    }
    return parsed.get(name);
  };
}

/**
 * The `entries` as `{ line, source }`, `zoneNamed(name)` for the zones that the file defines, and
 * `endsEarly` for a file cut off between two entries.
 */
export function findEntries(fileText) {
  const text = fileText.replace(LINE_END, '\n').replace(TRAILING_SPACES, '\n');
  const { entries, zones, endsEarly } = findBlocks(text);
  const sourceOf = ({ start, end }) => text.slice(start, end);
  return {
    entries: entries.map((block) => ({ line: block.line, source: sourceOf(block) })),
    zoneNamed: createZoneLookUp(zones.map(sourceOf)),
    endsEarly,
  };
}
