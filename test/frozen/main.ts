import { existsSync } from 'node:fs';

import { runProgram } from '../../dev/runner/processes';
import { runTool } from '../../scripts/run-tool';
import { folderOf, VERSION_NAME } from './folder';

const [name = ''] = process.argv.slice(2);

runProgram(async () => {
  if (!VERSION_NAME.test(name)) throw new Error('Name the version, as in: npm run freeze -- format-2');
  if (existsSync(folderOf(name)))
    throw new Error(`${folderOf(name)} exists, and a frozen version never changes. Choose another name.`);
  await runTool('tsx', ['test/run.ts', 'e2e', '--config', 'test/frozen/playwright.config.ts'], {
    env: { FREEZE_AS: name },
  });
  console.log(`Frozen in ${folderOf(name)}.`);
  return 0;
});
