import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FIXTURES = 'test/fixtures';

/** A version's files, and how many levels of each are spread over lines: one document or stored item a line. */
const PARTS = { firestore: 1, device: 2, expected: 2 };

export const VERSION_NAME = /^format-\d[\w.-]*$/;

export const folderOf = (name) => `${FIXTURES}/${name}`;

export const frozenVersions = () => readdirSync(FIXTURES).filter((name) => VERSION_NAME.test(name));

function spread(value, levels, indent = '') {
  if (levels === 0 || typeof value !== 'object') return JSON.stringify(value);
  const lines = Object.entries(value).map(
    ([key, inner]) => `${indent}  ${JSON.stringify(key)}: ${spread(inner, levels - 1, `${indent}  `)}`,
  );
  return `{\n${lines.join(',\n')}\n${indent}}`;
}

export function writeVersion(name, version) {
  mkdirSync(folderOf(name));
  for (const [part, levels] of Object.entries(PARTS))
    writeFileSync(`${folderOf(name)}/${part}.json`, `${spread(version[part], levels)}\n`);
}

export const readVersion = (name) =>
  Object.fromEntries(
    Object.keys(PARTS).map((part) => [
      part,
      JSON.parse(readFileSync(`${folderOf(name)}/${part}.json`, 'utf8')),
    ]),
  );
