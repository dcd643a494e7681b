// Lists every library in the phone bundles, with its licence, in assets/licences.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const sourceMaps = readdirSync('dist', { recursive: true }).filter((path) => path.endsWith('.map'));
const folders = sourceMaps
  .flatMap((path) => readJson(`dist/${path}`).sources)
  .flatMap((source) => source.match(/(node_modules\/(@[^/]+\/)?[^/]+\/)+/)?.[0] ?? []);

// Most licences share their paragraphs, so each is stored once.
const paragraphs = [];
function numberOf(paragraph) {
  if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
  return paragraphs.indexOf(paragraph);
}

function describe(folder) {
  const { name, license, author } = readJson(`${folder}package.json`);
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
  const text = files.map((file) => readFileSync(folder + file, 'utf8')).join('\n\n');
  const parts = text ? text.split(/\n\s*\n/) : [author?.name ?? author ?? '', license];
  const unwrapped = parts.map((part) => part.replace(/\s+/g, ' ').trim()).filter(Boolean);
  return { name, licence: license, paragraphs: unwrapped.map(numberOf) };
}

const byName = new Map(
  [...new Set(folders)]
    .sort()
    .map(describe)
    .map((library) => [library.name, library]),
);
// The alert engine's one library that is not on npm.
const gson = {
  name: 'gson',
  licence: 'Apache-2.0',
  paragraphs: ['Copyright 2008 Google Inc.', 'Apache License, Version 2.0'].map(numberOf),
};
const libraries = [...byName.values(), gson].sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeFileSync('assets/licences.json', JSON.stringify({ libraries, paragraphs }));
