import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '..');
export const MOBILE = resolve(ROOT, 'packages/mobile');

// The app uses none of Expo's services, so its command line has no reason to call them.
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless, it does not fetch its desktop debugger, but it opens no browser either.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
};

export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}, cwd: string = MOBILE): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...QUIET, ...process.env, ...env },
  });
}
