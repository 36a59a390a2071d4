import { readFileSync } from 'node:fs';
import { generateSongs } from '../scripts/bench/generated-library';
import { expect, test } from './support/fixtures';

async function makeRoadTrip(app) {
  await app.openStandIn();
  await app.createPlaylist('Road trip');
  await app.row('Road trip').tap();
  await app.tap('Add songs');
  for (const title of ['Harbour Lights', 'Open Road', 'Salt Air']) {
    await app.page.getByRole('checkbox', { name: title }).tap();
  }
  await app.tap('Add 3');
  await app.tap('Edit');
}

test('acceptance 2: a dragged order survives a reload', async ({ app, page }) => {
  await makeRoadTrip(app);
  await app.drag(app.button('Reorder Salt Air'), { y: -125 });
  const order = [/Salt Air/, /Harbour Lights/, /Open Road/];
  await expect(app.button(/Tin Orchard/)).toHaveText(order);
  await app.tap('Done');
  await expect(app.button(/Tin Orchard, \d/)).toHaveText(order);

  await page.reload();
  await app.openTab('Playlists');
  await app.row('Road trip').tap();
  await expect(app.button(/Tin Orchard/)).toHaveText(order);
});

test('acceptance 3: a name already used is refused, also after a reload', async ({ app, page }) => {
  await app.openStandIn();
  await app.createPlaylist('Road trip');
  await expect(app.row('Road trip')).toBeVisible();
  await page.reload();
  await app.createPlaylist('road trip ');
  await expect(app.text('Name already used')).toBeVisible();
  await app.tap('Cancel');
  await expect(app.button(/^road trip/i)).toHaveCount(1);
});

test('a swipe removes an entry, and Undo puts it back in its place', async ({ app }) => {
  await makeRoadTrip(app);
  await app.drag(app.row('Open Road'), { x: -140 });
  await expect(app.button(/Tin Orchard/)).toHaveText([/Harbour Lights/, /Salt Air/]);
  await app.tap('Undo');
  await expect(app.button(/Tin Orchard/)).toHaveText([/Harbour Lights/, /Open Road/, /Salt Air/]);
});

test('playlists are dragged into the listener’s own order', async ({ app }) => {
  await app.openStandIn();
  for (const name of ['One', 'Two']) await app.createPlaylist(name);
  await expect(app.row('Two')).toBeVisible();
  await app.tap('Edit');
  await app.drag(app.button('Reorder One'), { y: 70 });
  await expect(app.button(/^Reorder/).first()).toHaveAccessibleName('Reorder Two');
  await app.tap('Done');
  await expect(app.button(/, 0 tracks/)).toHaveText([/Two/, /One/]);
});

test('leaving the picker with songs chosen asks first', async ({ app, page }) => {
  await makeRoadTrip(app);
  await app.tap('Add songs');
  await page.getByLabel('Find songs').fill('paper');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').tap();
  await app.tap('Back');
  await app.tap('Leave');
  await expect(app.button(/^Reorder/)).toHaveCount(3);
});

test('In progress runs live, queues the rest, and a swipe dismisses with Undo', async ({ app }) => {
  await app.openStandIn();
  await app.listen('Harbour Lights', 100);
  await app.listen('Paper Boats', 60);
  await app.tap('See all: In progress');
  await app.drag(app.row('Harbour Lights'), { x: -140 });
  await expect(app.row('Harbour Lights')).toBeHidden();
  await app.tap('Undo');

  await expect(app.row('Harbour Lights')).toBeVisible();
  await app.row('Paper Boats').tap();
  await expect(app.text('Resumed at 0:57')).toBeVisible();
  await app.wait(12);
  await expect(app.text('1:09 / 2:56')).toBeVisible();
  await app.tap('Next');
  await expect.poll(() => app.player()).toMatchObject({ trackId: 't1', positionSec: 97 });
});

test('Now Playing scrubs by drag, opens the album, and closes by a drag down', async ({
  app,
  page,
}) => {
  await app.openStandIn();
  await app.row('Harbour Lights').tap();
  await app.tap(/^Open Now Playing/);
  await app.drag(page.getByRole('slider', { name: 'Position' }), { fromX: 0.03, x: 160 });
  await expect.poll(async () => (await app.player()).positionSec).toBeCloseTo(100, -1);
  await app.tap('Previous');
  await expect(app.text('−3:20')).toBeVisible();

  await app.drag(page.getByTestId('now-playing-top'), { y: 200 });
  await app.tap(/^Open Now Playing/);
  await page.getByRole('link', { name: 'Open album Low Tide' }).tap();
  await expect(page.getByRole('heading', { name: 'Low Tide' })).toBeVisible();
});

test('a bar gives its figure, a swipe deletes history, and the export follows', async ({
  app,
  page,
}) => {
  await app.openStandIn();
  await app.listen('Harbour Lights', 120);
  await app.listen('Salt Air', 20);
  await app.openTab('Stats');
  await page.getByRole('slider', { name: 'Listening by day' }).tap({ position: { x: 128, y: 10 } });
  await expect(app.text(/^Wed,? 6 Jan: 2 min, 1 play$/)).toBeVisible();
  await app.tap('History');
  await app.drag(app.row('Salt Air'), { x: -140 });
  await expect(app.row('Salt Air')).toBeHidden();

  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.tap(/^Export history/);
  const text = readFileSync(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\ufefftitle,/);
  expect(text).toContain('Harbour Lights,Tin Orchard,Low Tide,2027-01-06T12:00:00Z');
  expect(text).not.toContain('Salt Air');
});

test('the thumb jumps to the end of a long list, which keeps its place under other screens', async ({
  app,
  page,
}) => {
  const records = [
    ...generateSongs(5000, 3),
    { id: 'last', title: '𠀋 The very last', durationSec: 60 },
  ];
  await app.openStandIn({ records });
  await expect(app.text(/^Reading your library/)).toBeHidden();
  const thumb = page.getByRole('slider', { name: 'Position in list' });
  await expect(async () => {
    await app.drag(thumb, { y: 700 });
    await expect(app.row('𠀋 The very last')).toBeInViewport({ timeout: 2000 });
  }).toPass();

  await app.row('𠀋 The very last').tap({ position: { x: 100, y: 20 } });
  await app.tap(/^Open Now Playing/);
  await app.tap('Close Now Playing');
  await app.openTab('Stats');
  await app.openTab('Library');
  await page.waitForTimeout(300);
  await expect(app.button(/^𠀋 The very last, .*Playing/)).toBeAttached();
  expect((await app.row('𠀋 The very last').boundingBox()).y).toBeLessThan(844);
});
