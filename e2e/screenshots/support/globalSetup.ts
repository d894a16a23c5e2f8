import type { FullConfig } from '@playwright/test';
import { ensureSeed } from '../../../dev/seed/ensureSeed';
import setUpRun from '../../support/globalSetup';
import { readRunEnvironment } from '../../support/runEnvironment';

/** Starts the end-to-end run's server and preview, with the development seed. */
export default async function setUpSeededRun(config: FullConfig) {
  const tearDown = await setUpRun(config);
  try {
    const { server } = readRunEnvironment();
    await ensureSeed(server.settings, server.url);
    return tearDown;
  } catch (error) {
    await tearDown();
    throw error;
  }
}
