import { readFile } from 'node:fs/promises';
import { SimulatedPhone } from '@library-manager/core/stand-in/simulated-phone';
import { runCommand } from './run-command';
import { actOut } from './stories/act';
import { readStories } from './stories/story';

runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Usage: npm run --silent replay -- FILE');

  for (const { tracks, steps, timeZone, ...world } of readStories(await readFile(file))) {
    process.env.TZ = timeZone;
    const phone = new SimulatedPhone({ ...world, records: tracks });
    await phone.foreground();
    console.log(JSON.stringify(await actOut(phone, steps)));
    for (const problem of phone.problems) console.error('The app reported:', problem);
    await phone.driver.close();
  }
});
