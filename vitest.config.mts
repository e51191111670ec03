import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Vitest starts the largest file first, which would leave the longest test, a tiny file, to run alone at the end. */
class ReleaseFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (moduleId.endsWith('/release.test.ts') ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  resolve: { alias: { '@': folder('src'), '@domain': folder('domain'), '@server': folder('functions/src') } },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    sequence: { sequencer: ReleaseFirst },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{domain,src,functions/src,scripts,test/support}/**/*.test.ts'] },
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
