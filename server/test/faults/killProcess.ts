import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Resolves when `child` has exited. */
export async function killProcess(
  child: ChildProcess | undefined
): Promise<void> {
  if (child?.kill('SIGKILL')) {
    await once(child, 'exit');
  }
}
