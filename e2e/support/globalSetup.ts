import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { startTemporaryServer } from '../../dev/server/temporaryServer';
import { writeRunEnvironment } from './runEnvironment';

const configFile = path.resolve(__dirname, '../../dev/preview/vite.config.mts');

/** Starts the real server and a build of the preview, and returns the teardown. */
export default async function setUpRun(config: FullConfig) {
  const vite = await import('vite');
  const server = await startTemporaryServer('e2e');
  const buildDirectory = await mkdtemp(
    path.join(tmpdir(), 'mastline-preview-'),
  );

  async function stopServer(): Promise<void> {
    const outputDirectory = config.projects[0]!.outputDir;
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(server.logPath, path.join(outputDirectory, 'server.log'));
    await server.stop();
    await rm(buildDirectory, { recursive: true });
  }

  try {
    process.env.PREVIEW_API_URL = server.url;
    const viteConfig = {
      configFile,
      logLevel: 'error' as const,
      build: { outDir: buildDirectory, minify: false },
      preview: { port: 0 },
    };
    await vite.build(viteConfig);
    const preview = await vite.preview(viteConfig);
    writeRunEnvironment({
      previewUrl: preview.resolvedUrls!.local[0]!,
      server: { url: server.url, settings: server.settings },
    });
    return async () => {
      await preview.close();
      await stopServer();
    };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
