import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { AppPage } from './app-page';
import { chromiumOptions, PHONE } from './chromium';
import { BUILDS, serve } from './serve';

/** Opens the stand-in build on a phone-sized page, for as long as `use` takes. */
export async function withStandInApp<Result>(
  setup: object,
  use: (app: AppPage) => Promise<Result>,
  options: BrowserContextOptions = {},
): Promise<Result> {
  const server = await serve(BUILDS.standIn);
  // A private window keeps its files in memory, which would flatter the timings.
  const profile = await mkdtemp(join(tmpdir(), 'library-profile-'));
  const context = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(),
    ...PHONE,
    ...options,
  });
  try {
    const page = await context.newPage();
    page.setDefaultTimeout(120_000);
    // The compiler of these scripts wraps functions in `__name`, also those sent to the page.
    await page.addInitScript(`standInSetup = ${JSON.stringify(setup)}; __name = (fn) => fn;`);
    await page.goto(server.url);
    return await use(new AppPage(page));
  } finally {
    await context.close();
    server.close();
    await rm(profile, { recursive: true });
  }
}
