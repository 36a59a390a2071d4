import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-background-networking', '--disable-quic'] };
}
