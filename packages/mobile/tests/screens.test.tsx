import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import * as QuickActions from 'expo-quick-actions';
import { Linking } from 'react-native';
import { LibraryManagerApp } from '../src/app';
import {
  createPlaylist,
  doAction,
  labelsMatching,
  openTab,
  press,
  RenderedApp,
  rest,
  row,
} from './support/rendered-app';

function launch() {
  return new RenderedApp().launch();
}

async function star(title) {
  await doAction(row(title), 'More options');
  await press('Add to favourites');
}

describe('access', () => {
  test('with no subscription the app says so, and lets the listener in once there is one', async () => {
    const app = new RenderedApp();
    app.library.setMode('noSubscription');
    await app.launch();
    await press('Check again');
    expect(screen.getByText('Still no subscription found')).toBeVisible();
    app.library.setMode('normal');
    await press('Check again');
    expect(await screen.findByRole('button', { name: row('Salt Air') })).toBeVisible();
  });

  test('access revoked between launches leads back to the Access screen', async () => {
    const app = await launch();
    app.library.dropListeners();
    app.library.setMode('denied');
    await app.relaunch();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });
});

describe('favourites', () => {
  test('a star shows everywhere with a haptic, and unstarring can be undone', async () => {
    await launch();
    await press(row('Salt Air'));
    await star('Salt Air');
    expect(impactAsync).toHaveBeenCalledWith('light');
    expect(labelsMatching(/Salt Air/)).toContainEqual(expect.stringContaining('Favourite'));
    expect(screen.getByRole('button', { name: /^Play Salt Air/ })).toBeVisible();

    await press('Favourites', 'tab');
    await press('Remove from favourites');
    expect(screen.getByText('Star songs to see them here')).toBeVisible();
    await press('Undo');
    expect(screen.getByRole('button', { name: row('Salt Air') })).toBeVisible();
  });

  test('the segment and its order are remembered', async () => {
    const app = await launch();
    await star('Open Road');
    await app.wait(1);
    await star('Salt Air');
    await press('Favourites', 'tab');
    expect(labelsMatching(/Orchard/)[0]).toMatch('Salt Air');
    await press('Sort: Recently starred');
    await press('Title', 'radio');
    await app.relaunch();
    expect(labelsMatching(/Orchard/)).toEqual([
      expect.stringMatching('Open Road'),
      expect.stringMatching('Salt Air'),
    ]);
  });
});

describe('links and quick actions', () => {
  const openLink = async (url) => {
    await act(async () =>
      Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })),
    );
    await rest();
  };

  test('a link at a cold start waits for access, then resumes', async () => {
    const app = await launch();
    await app.listen('Harbour Lights', 100);
    await app.player.stop();
    app.library.hasBeenAsked = false;
    await app.relaunch();
    Linking.getInitialURL.mockResolvedValueOnce('librarymanager://resume');
    await app.relaunch();
    expect(app.player.trueState().state).toBe('stopped');
    await press('Grant access');
    expect(app.player.trueState()).toMatchObject({ trackId: 't1', positionSec: 97 });
  });

  test('with nothing to play they say so, and other links do nothing', async () => {
    const app = await launch();
    await openLink('librarymanager://shuffle-favourites/');
    expect(screen.getByText('No favourites to play yet')).toBeVisible();
    await openLink('librarymanager://resume');
    expect(screen.getByText('Nothing is in progress')).toBeVisible();

    await star('Salt Air');
    await openLink('other://shuffle-favourites');
    expect(app.player.trueState().trackId).toBeNull();
    await act(async () => QuickActions.addListener.mock.lastCall[0]({ id: 'shuffle-favourites' }));
    await rest();
    expect(app.player.trueState().trackId).toBe('t3');
  });
});

describe('resuming', () => {
  test('Start over goes back to the beginning', async () => {
    const app = await launch();
    await app.listen('Harbour Lights', 100);
    await press(/^Resume Harbour Lights/);
    await press('Start over');
    expect(app.player.trueState()).toMatchObject({ trackId: 't1', positionSec: 0 });
  });

  test('a screen reader’s adjustment of the scrubber seeks', async () => {
    const app = await launch();
    await press(row('Salt Air'));
    await press(/^Open Now Playing/);
    fireEvent(screen.getByLabelText('Position'), 'valueChange', 40);
    await rest();
    expect(app.player.trueState().positionSec).toBe(40);
  });

  test('a long set left early offers its place in Now Playing and in its menu', async () => {
    const app = await launch();
    await app.listen('All Night Long Mix', 1500);
    await doAction(row('All Night Long Mix'), 'More options');
    expect(screen.getByRole('button', { name: 'Resume at 25:00' })).toBeOnTheScreen();
    await press('Play from start');
    await app.wait(20);
    await press(/^Open Now Playing/);
    await press('Resume at 25:00');
    expect(app.player.trueState().positionSec).toBe(1500);
  });
});

describe('editing', () => {
  test('an unavailable track is labelled, and a removal can be undone', async () => {
    const app = await launch();
    await createPlaylist('Mix');
    await openTab('Library');
    await doAction(row('Salt Air'), 'More options');
    await press('Add to playlist');
    await press('Mix');
    await act(async () => app.library.removeTrack('t3'));
    await openTab('Playlists');
    await press(row('Mix'));
    expect(await screen.findByText('Unavailable · Tin Orchard')).toBeVisible();

    await press('Edit');
    await doAction(row('Salt Air'), 'Remove');
    expect(labelsMatching(row('Salt Air'))).toEqual([]);
    await press('Undo');
    expect(labelsMatching(row('Salt Air'))).toHaveLength(1);
  });

  test('deleting a playlist asks first', async () => {
    await launch();
    await createPlaylist('Mix');
    await press('Edit');
    await press('Delete Mix');
    await press('Cancel');
    await press('Delete Mix');
    await press('Delete');
    expect(screen.getByText('Create your first playlist')).toBeVisible();
  });

  test('totals follow a deleted History row, and its undoing', async () => {
    const app = await launch();
    await app.listen('Harbour Lights', 124);
    await openTab('Stats');
    await press('History');
    expect(screen.getByText('1 play · 2 min')).toBeVisible();
    await doAction(/Played to 62%/, 'Delete');
    expect(screen.getByText('0 plays · 0 s')).toBeVisible();
    await press('Undo');
    expect(screen.getByText('1 play · 2 min')).toBeVisible();
  });
});

describe('settings', () => {
  test('Contact opens the mail composer, or shows the address', async () => {
    await launch();
    await openTab('Settings');
    isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await press(/^Contact/);
    expect(screen.getByText(/^No mail app is set up/)).toBeVisible();
    await press(/^Contact/);
    expect(composeAsync).toHaveBeenCalledTimes(1);
  });

  test('the sync switch shows how the last sync went', async () => {
    const app = await launch();
    await openTab('Settings');
    await press(/^Cloud sync/, 'switch');
    expect(screen.getByText(/^Synced /)).toBeVisible();
    app.syncStore.isOffline = true;
    await press(/^Auto-resume/, 'switch');
    await app.wait(3);
    expect(screen.getByText("Couldn't sync. Trying again soon.")).toBeVisible();
  });
});

test('when Android rebuilds the screen, the same core carries on', async () => {
  const app = await launch();
  await press(row('Salt Air'));
  await app.wait(30);
  screen.unmount();
  render(<LibraryManagerApp />);
  await rest();
  await app.wait(160);
  expect(await app.driver.all('SELECT heard_sec FROM play_sessions', [])).toEqual([
    { heard_sec: 184 },
  ]);
  expect(screen.getByRole('button', { name: row('Salt Air') })).toBeVisible();
});

describe('faults', () => {
  test('a screen that throws shows a retry, and the tabs still work', async () => {
    const app = await launch();
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const all = jest.spyOn(app.driver, 'all').mockRejectedValue(new Error('disk I/O error'));
    await openTab('Stats');
    expect(await screen.findByText(/disk I\/O error/)).toBeVisible();
    all.mockRestore();
    await press('Retry');
    expect(await screen.findByText('Play some music to see stats')).toBeVisible();
    logged.mockRestore();
  });

  test('a save that fails is shown', async () => {
    const app = await launch();
    jest.spyOn(app.driver, 'run').mockRejectedValue(new Error('database or disk is full'));
    await press(row('Salt Air'));
    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    expect(app.player.trueState().state).toBe('playing');
  });

  test('a database from a newer release is explained, not erased', async () => {
    const app = new RenderedApp();
    await app.driver.exec('PRAGMA user_version = 99');
    await app.launch();
    expect(screen.getByText(/saved by a newer version/)).toBeVisible();
    expect(await app.driver.all('SELECT name FROM sqlite_schema', [])).toEqual([]);
  });
});
