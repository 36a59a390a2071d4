import fc from 'fast-check';
import { MemorySyncStore } from '../src/stand-in/memory-sync-store';
import { DiskSyncStore } from './support/disk-sync-store';
import {
  historyOf,
  listen,
  openPhone,
  scratchFolders,
  song,
  START,
  tracksOf,
} from './support/phones';

const TITLES = ['a', 'b', 'c', 'd', 'e'];
const FAVOURITES = { kind: 'favourites', order: 'title' };
const newFolder = scratchFolders();

/** Every phone has the same songs, under ids that mean other songs on the others. */
function idOn(number, title) {
  return `${(TITLES.indexOf(title) + number) % TITLES.length}`;
}

async function syncedPhone(number, syncStore, options = {}) {
  const records = TITLES.map((title) => ({ ...song(title), id: idOn(number, title) }));
  const phone = await openPhone({ records, syncStore, seed: number + 1, ...options });
  await phone.core.sync.turnOn();
  return phone;
}

async function titlesOf(phone, list) {
  return (await tracksOf(phone, list)).map(({ title }) => title);
}

async function viewOf(phone) {
  const { playlists, preferences } = phone.core;
  const { autoResume, weekStart } = preferences.values.getState();
  const unfinished = await tracksOf(phone, { kind: 'inProgress' });
  return {
    settings: { autoResume, weekStart },
    favourites: await titlesOf(phone, FAVOURITES),
    inProgress: unfinished.map(({ title, place }) => `${title} ${place.positionSec}`).sort(),
    playlists: await Promise.all(
      (await playlists.list()).map(async ({ id, name }) => ({
        id,
        name,
        entries: (await playlists.entries(id)).map(({ entryId, title }) => ({ entryId, title })),
      })),
    ),
  };
}

async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) await phone.core.sync.run();
}

/** What was done, for checking the end against. */
class Ledger {
  made = new Set();
  deleted = new Set();
  playlistOfEntry = new Map();
  renames = new Map();
  stars = new Map();
}

async function edit(phone, number, ledger, [kind, first, second]) {
  const { playlists, favourites, preferences, sync } = phone.core;
  const all = await playlists.list();
  const playlist = all[first % all.length];
  const entries = playlist ? await playlists.entries(playlist.id) : [];
  const entry = entries[second % entries.length];
  const title = TITLES[second % TITLES.length];
  const note = (map, key, value) => map.set(key, [...(map.get(key) ?? []), { number, value }]);

  if (kind === 'create' && !all.some(({ name }) => name === title)) {
    ledger.made.add(await playlists.create(title));
  } else if (kind === 'add' && playlist) {
    await playlists.addTracks(playlist.id, [idOn(number, title)]);
    ledger.playlistOfEntry.set((await playlists.entries(playlist.id)).at(-1).entryId, playlist.id);
  } else if (kind === 'rename' && playlist) {
    const name = `name ${number}.${[...ledger.renames.values()].flat().length}`;
    await playlists.rename(playlist.id, name);
    note(ledger.renames, playlist.id, name);
  } else if (kind === 'delete' && playlist) {
    await playlists.remove(playlist.id);
    ledger.deleted.add(playlist.id);
  } else if (kind === 'remove' && entry) {
    await playlists.removeEntry(playlist.id, entry.entryId);
    ledger.deleted.add(entry.entryId);
  } else if (kind === 'move' && playlist) {
    await playlists.move(playlist.id, second % all.length);
    if (entry) await playlists.moveEntry(playlist.id, entry.entryId, first % entries.length);
  } else if (kind === 'star') {
    await favourites[first % 2 ? 'star' : 'unstar'](idOn(number, title));
    note(ledger.stars, `Song ${title}`, first % 2 === 1);
  } else if (kind === 'listen') await listen(phone, idOn(number, title), 60 + (first % 20));
  else if (kind === 'setting') await preferences.setWeekStart(first % 7);
  else if (kind === 'offline') phone.syncStore.isOffline = !phone.syncStore.isOffline;
  else if (kind === 'cut') phone.syncStore.cutsNextWrite = true;
  else await sync.run();
}

/** When only one phone touched a record, its last word has to stand. */
function undisputed(notes) {
  return [...notes].flatMap(([key, all]) =>
    all.every(({ number }) => number === all[0].number) ? [[key, all.at(-1).value]] : [],
  );
}

test('three phones end the same, with nothing deleted back and no unrelated edit lost', async () => {
  const kinds =
    'create create add add add rename delete remove move star star listen setting offline cut sync sync sync sync';
  const step = fc.tuple(
    fc.nat(2),
    fc.tuple(fc.constantFrom(...kinds.split(' ')), fc.nat(), fc.nat()),
  );
  const skew = fc.integer({ min: -86_400_000, max: 86_400_000 });
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(skew, skew, skew),
      fc.array(step, { minLength: 20, maxLength: 70, size: 'max' }),
      async (skews, steps) => {
        const folder = newFolder();
        const phones = [];
        for (const [number, skewMs] of skews.entries()) {
          phones.push(
            await syncedPhone(number, new DiskSyncStore(folder), { start: START + skewMs }),
          );
        }
        const ledger = new Ledger();
        for (const [number, action] of steps) await edit(phones[number], number, ledger, action);
        for (const { syncStore } of phones)
          Object.assign(syncStore, { isOffline: false, cutsNextWrite: false });
        await syncAll(phones);

        const [view, ...others] = await Promise.all(phones.map(viewOf));
        expect(others).toEqual([view, view]);
        const isKept = (id) => !ledger.deleted.has(id);
        expect(view.playlists.map(({ id }) => id).sort()).toEqual(
          [...ledger.made].filter(isKept).sort(),
        );
        expect(
          view.playlists.flatMap(({ entries }) => entries.map(({ entryId }) => entryId)).sort(),
        ).toEqual(
          [...ledger.playlistOfEntry]
            .filter((ids) => ids.every(isKept))
            .map(([entryId]) => entryId)
            .sort(),
        );
        for (const [id, name] of undisputed(ledger.renames).filter(([id]) => isKept(id))) {
          expect(view.playlists.find((playlist) => playlist.id === id).name).toBe(name);
        }
        for (const [title, isStarred] of undisputed(ledger.stars)) {
          expect(view.favourites.includes(title)).toBe(isStarred);
        }
        expect(await phones[0].syncStore.list()).toHaveLength(3);
      },
    ),
    { numRuns: 40 },
  );
});

async function twoPhones(options) {
  const store = new MemorySyncStore();
  return [await syncedPhone(0, store), await syncedPhone(1, store, options), store];
}

test('a phone whose clock is behind can still undo what it has seen', async () => {
  const [ahead, behind] = await twoPhones({ start: START - 86_400_000 });
  await ahead.core.favourites.star(idOn(0, 'a'));
  await syncAll([ahead, behind]);
  await behind.core.favourites.unstar(idOn(1, 'a'));
  await syncAll([ahead, behind]);
  expect(await titlesOf(ahead, FAVOURITES)).toEqual([]);
});

test('a song that a phone lacks is kept as unavailable, and linked when it comes', async () => {
  const [full, lacking] = await twoPhones({ records: [song('0', { title: 'Other' })] });
  const playlistId = await full.core.playlists.create('P', [idOn(0, 'a')]);
  await full.core.favourites.star(idOn(0, 'a'));
  await syncAll([full, lacking]);
  expect(await tracksOf(lacking, FAVOURITES)).toMatchObject([
    { title: 'Song a', available: false },
  ]);

  lacking.library.setRecords([{ ...song('a'), id: 'new', durationSec: 201 }]);
  await lacking.core.mirror.refresh();
  const linked = [{ trackId: 'new', available: true }];
  expect(await tracksOf(lacking, FAVOURITES)).toMatchObject(linked);
  expect(await tracksOf(lacking, { kind: 'playlist', playlistId })).toMatchObject(linked);
});

test('the store id links a song whose title differs', async () => {
  const store = new MemorySyncStore();
  const first = await syncedPhone(0, store, { records: [song('1', { storeId: '77' })] });
  const second = await syncedPhone(1, store, { records: [song('2', { storeId: '77' })] });
  await first.core.favourites.star('1');
  await syncAll([first, second]);
  expect(await tracksOf(second, FAVOURITES)).toMatchObject([{ trackId: '2' }]);
});

test('a merge drops nothing: a second name gets a number, and a playlist may pass 5,000', async () => {
  const [first, second] = await twoPhones();
  const id = await first.core.playlists.create('Big', Array(4999).fill('0'));
  await syncAll([first, second]);
  for (const phone of [first, second]) {
    await phone.core.playlists.addTracks(id, ['1']);
    await phone.core.playlists.create('Gym');
  }
  await syncAll([first, second]);
  const playlists = await second.core.playlists.list();
  expect(playlists.map(({ name, trackCount }) => `${name} ${trackCount}`).sort()).toEqual([
    'Big 5001',
    'Gym (2) 0',
    'Gym 0',
  ]);
});

test('resume points travel, and sessions do not', async () => {
  const [first, second] = await twoPhones();
  await listen(first, idOn(0, 'b'), 100);
  await syncAll([first, second]);
  expect((await viewOf(second)).inProgress).toEqual(['Song b 100']);
  expect(await historyOf(second)).toEqual([]);
});

test('yesterday’s pause on one phone does not overrule today’s listening on another', async () => {
  const [first, second] = await twoPhones();
  await first.core.playback.playTrack(idOn(0, 'a'));
  await first.wait(70);
  await first.background();
  await first.wait(10);
  await first.player.pause();
  await first.wait(2 * 86_400);
  second.clock.jumpTo(START + 86_400_000);
  await listen(second, idOn(1, 'a'), 170);
  await first.foreground();
  await syncAll([first, second]);
  expect((await viewOf(first)).inProgress).toEqual(['Song a 170']);
});

test.each([
  ['', 'broken'],
  ['{"format":1,"records":[{"kind":"playlist"}]}', 'broken'],
  ['{"format":2,"everything":"different"}', 'newer'],
  [' '.repeat(50 * 1024 * 1024 + 1), 'tooLarge'],
])('bad file %# is skipped, and the status says why', async (text, trouble) => {
  const [phone, , store] = await twoPhones();
  await phone.core.playlists.create('Kept');
  store.files.set('library-stranger.1.json', text);
  await phone.core.sync.run();
  expect(phone.core.sync.status.getState().trouble).toBe(trouble);
  expect(await phone.core.playlists.list()).toHaveLength(1);
  expect(store.files.has('library-stranger.1.json')).toBe(true);
});

test('an edit is pushed soon after, and a failure is retried with growing pauses', async () => {
  const [phone, , store] = await twoPhones();
  const list = jest.spyOn(store, 'list');
  store.isOffline = true;
  await phone.core.playlists.create('Late');
  await phone.wait(3 + 10 + 20 + 40);
  expect(list).toHaveBeenCalledTimes(4);
  expect(phone.core.sync.status.getState().trouble).toBe('failed');
  expect(phone.problems).toEqual([]);

  store.isOffline = false;
  await phone.wait(80);
  expect([...store.files.values()].join()).toContain('Late');
  expect(phone.core.sync.status.getState().trouble).toBeNull();
});

test('sync is off until it is turned on', async () => {
  const phone = await openPhone();
  await phone.core.playlists.create('Private');
  await phone.wait(120);
  expect(await phone.syncStore.list()).toEqual([]);
});

test('Delete all data removes this phone’s files, even if the cloud is away at first', async () => {
  const [leaving, staying, store] = await twoPhones();
  await leaving.core.playlists.create('Shared');
  await syncAll([leaving, staying]);
  store.isOffline = true;
  await expect(leaving.core.lifecycle.deleteAllData()).rejects.toThrow('cloudNotErased');
  await leaving.clock.settle();
  store.isOffline = false;
  await leaving.wait(60);
  await syncAll([leaving, staying]);

  expect(store.files.size).toBe(1);
  expect(leaving.core.preferences.values.getState().cloudSync).toBe(false);
  expect(await leaving.core.playlists.list()).toEqual([]);
  expect(await staying.core.playlists.list()).toHaveLength(1);
});
