import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Builds the preview once for all workers, and returns the teardown. */
export default async function buildPreview() {
  const { build } = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'jikapay-preview-'));
  await build({
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir, minify: false },
  });
  process.env.PREVIEW_DIRECTORY = outDir;
  return () => rm(outDir, { recursive: true });
}
