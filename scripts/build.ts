import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from './run-command';
import { ROOT, runExpo } from './run-expo';

function exportApp(platform: string, folder: string, library: string = ''): void {
  // Hermes' compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--platform', platform, '--output-dir', resolve(ROOT, folder)];
  runExpo(['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])], {
    EXPO_PUBLIC_LIBRARY: library,
  });
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { 'for-tests': { type: 'boolean' }, phones: { type: 'boolean' } },
  });
  if (!values.phones) exportApp('web', 'dist/web');
  if (values['for-tests']) return exportApp('web', '.cache/stand-in', 'stand-in');
  exportApp('ios', 'dist/ios');
  exportApp('android', 'dist/android');
});
