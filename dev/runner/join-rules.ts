import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const parts = (ending: string) =>
  readdirSync('rules')
    .filter((name) => name.endsWith(ending))
    .sort()
    .map((name) => readFileSync(`rules/${name}`, 'utf8'));

/** Joins the areas' parts in rules/ into the two files that Firebase reads. */
export function joinRules(): void {
  const rules = parts('.rules').join('\n');
  writeFileSync(
    'firestore.rules',
    `rules_version = '2';\n\n// Whatever is not allowed here is the server's alone.\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${rules}  }\n}\n`,
  );
  const files = parts('.indexes.json').map((text) => JSON.parse(text) as Record<string, unknown[]>);
  const all = (key: string) => files.flatMap((file) => file[key] ?? []);
  writeFileSync(
    'firestore.indexes.json',
    JSON.stringify({ indexes: all('indexes'), fieldOverrides: all('fieldOverrides') }),
  );
}
