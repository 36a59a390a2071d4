import { expect, test } from './support/fixtures';

test('one tap: from launch to a resumed track', async ({ app, page }) => {
  await app.openStandIn();
  await app.listen('Harbour Lights', 100);
  await page.reload();
  await app.tap(/^Resume Harbour Lights/);
  await expect
    .poll(() => app.player())
    .toMatchObject({ trackId: 't1', state: 'playing', positionSec: 97 });
});

test('one tap: from launch to a favourite', async ({ app, page }) => {
  await app.openStandIn();
  await app.star('Paper Boats');
  await page.reload();
  await app.tap(/^Play Paper Boats/);
  await expect.poll(() => app.player()).toMatchObject({ trackId: 't5', state: 'playing' });
});

test('one tap: from launch to shuffled favourites', async ({ app, page }) => {
  await app.openStandIn();
  for (const title of ['Paper Boats', 'Open Road', 'Salt Air']) await app.star(title);
  await page.reload();
  await app.tap('Shuffle favourites');
  await app.tap(/^Open Now Playing/);
  await expect(app.button('Shuffle: on')).toBeVisible();
  await app.wait(600);
  const played = await page.evaluate(() => standIn.player.passes.map(({ trackId }) => trackId));
  expect(played.sort()).toEqual(['t2', 't3', 't5']);
});

test('with both shelves showing, the first songs are still on screen', async ({ app }) => {
  await app.openStandIn();
  await app.star('Paper Boats');
  await app.listen('Harbour Lights', 100);
  await expect(app.button(/^Resume Harbour Lights/)).toBeInViewport();
  await expect(app.row('Éclair de lune')).toBeInViewport({ ratio: 1 });
});
