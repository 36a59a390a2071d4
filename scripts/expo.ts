import { runCommand } from './run-command';
import { runExpo } from './run-expo';

runCommand(async () => runExpo(process.argv.slice(2)));
