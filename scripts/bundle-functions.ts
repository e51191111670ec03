import type { BuildOptions } from 'esbuild';

/** One file with domain/ inlined, since a deployment uploads the functions folder alone. */
export function functionsBundle(entry: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    sourcemap: true,
    logLevel: 'error',
  };
}
