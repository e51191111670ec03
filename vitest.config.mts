import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@domain': folder('domain'), '@server': folder('functions/src') } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{domain,src,functions/src,test/support}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/{rules,functions}/**/*.test.ts'],
          setupFiles: 'test/support/own-ports.ts',
        },
      },
    ],
  },
});
