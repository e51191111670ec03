import { expect, test } from 'vitest';

import { MINUTE } from '@domain/common/fields';

import { runTool } from '../../scripts/run-tool';

// A program of its own, since it starts a second set of emulators on other ports.
test('a release works from an empty project to a published post', { timeout: 15 * MINUTE }, async () => {
  const env = {
    BRANCHLINE_PORT_OFFSET: String(Number(process.env.BRANCHLINE_PORT_OFFSET) + 2000),
    NODE_ENV: 'production',
    // Vitest points this at the checkout's packages, which would hide one that the functions do not declare.
    NODE_PATH: '',
  };
  await expect(runTool('tsx', ['test/deploy/main.ts'], { env })).resolves.toBeUndefined();
});
