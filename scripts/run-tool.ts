import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a tool to its end, and fails if it does. Inside an npm script, the project's own tools are on PATH. */
export async function runTool(
  tool: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: object } = {},
): Promise<void> {
  const child = spawn(tool, args, { stdio: 'inherit', ...options, env: { ...process.env, ...options.env } });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`${tool} ${args.join(' ')} failed`);
}
