import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { seededRandom } from '../src';
import { openNodeSqlite } from '../src/database/node-sqlite';
import { SimulatedPhone } from '../src/stand-in/simulated-phone';
import { DiskSyncStore } from './support/disk-sync-store';
import { historyOf, idsOf, scratchFolders, songs, START } from './support/phones';

const KILLS_EACH = 10;
const newFolder = scratchFolders();
const random = seededRandom(7);
// Bundled once, so that fifty processes start quickly. It sits where it can find SQLite.
const PROGRAM = join(__dirname, '../../../.cache/doomed-process.js');

beforeAll(() => {
  const entryPoints = [join(__dirname, 'support/doomed-process.ts')];
  buildSync({
    entryPoints,
    outfile: PROGRAM,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
});

/** Returns the last thing that the process reported. */
async function killDuring(work, folder) {
  const child = spawn(process.execPath, [PROGRAM, work, folder], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), random() * 250));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

const CHECKS = {
  async migration(phone) {
    await phone.core.playlists.create('Works');
    expect(await phone.core.playlists.list()).toHaveLength(1);
  },
  async import(phone) {
    phone.library.setRecords(songs(8000));
    await phone.core.mirror.refresh();
    expect(await phone.core.library.countTracks({ kind: 'songs', order: 'title' })).toBe(8000);
    expect(await phone.core.library.countArtists({})).toBe(8000);
  },
  async playback(phone, reachedSec) {
    const [session] = await historyOf(phone);
    const [point] = await phone.core.storage.read(({ resumePoints }) =>
      resumePoints.findAll(['long']),
    );
    expect(point.positionSec).toBeGreaterThanOrEqual(reachedSec - 5);
    expect(session.endPositionSec).toBe(point.positionSec);
  },
  async reorder(phone) {
    const [{ id }] = await phone.core.playlists.list();
    const order = (await idsOf(phone, { kind: 'playlist', playlistId: id })).map((each) =>
      Number(each.slice(1)),
    );
    expect(order).toEqual(Array.from({ length: 500 }, (_, place) => (order[0] + place) % 500));
  },
  async sync(phone, made) {
    await phone.core.sync.run();
    const playlists = await phone.core.playlists.list();
    expect(playlists.length).toBeGreaterThanOrEqual(made);
    expect(playlists.filter(({ trackCount }) => trackCount !== 50)).toEqual([]);
  },
};

test.each(Object.keys(CHECKS))(
  'killed at random during %s, the database is whole',
  async (work) => {
    for (let kill = 0; kill < KILLS_EACH; kill += 1) {
      const folder = newFolder();
      mkdirSync(join(folder, 'cloud'));
      const reached = await killDuring(work, folder);

      const driver = openNodeSqlite(join(folder, `${work === 'migration' ? reached : 0}.db`));
      expect(await driver.all('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
      const syncStore = new DiskSyncStore(join(folder, 'cloud'));
      const phone = new SimulatedPhone({ start: START, records: [], driver, syncStore, seed: 99 });
      await phone.wake();
      await CHECKS[work](phone, reached);
      await driver.close();
    }
  },
);
