// A file's bytes as text.
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { checkFileSize, FileError } from './FileError';

/** What the decoder puts in place of bytes that it cannot read. */
export const UNDECODED = '\uFFFD';

/** Reads UTF-8, and UTF-16 that has a byte-order mark. */
export function readText(bytes) {
  checkFileSize(bytes.byteLength);
  const text = legacyHookDecode(bytes);
  if (!/\S/.test(text)) throw new FileError('emptyFile');
  return text;
}

export function countLineEnds(text, lineEnd) {
  let count = 0;
  for (let at = text.indexOf(lineEnd); at !== -1; at = text.indexOf(lineEnd, at + 1)) count += 1;
  return count;
}

/** Refuses text from a Windows code page, or from unmarked UTF-16, which leaves NULs. */
export function checkDecoded(bytes, text) {
  const position = text.search(/[\uFFFD\0]/);
  // A marked file, such as our own export, is Unicode whatever characters it holds.
  if (position === -1 || getBOMEncoding(bytes) !== null) return;
  throw new FileError('notUnicode', { line: countLineEnds(text.slice(0, position), '\n') + 1 });
}
