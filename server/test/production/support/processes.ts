import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, vi } from 'vitest';
import type { Environment } from '../../../src/config.js';

const OUTPUT_TIMEOUT_MS = 50_000;

/** The process inherits the test's environment, with `overrides`. */
export function startNpm(
  directory: string,
  npmArguments: string[],
  overrides: Environment = {}
) {
  const child = spawn('npm', ['--silent', ...npmArguments], {
    cwd: directory,
    env: { ...process.env, ...overrides },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    ...output,
  }));

  return {
    output,
    result,
    waitForOutput: (expectedText: string) =>
      vi.waitFor(
        () => expect(output.stdout + output.stderr).toContain(expectedText),
        OUTPUT_TIMEOUT_MS
      ),
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
