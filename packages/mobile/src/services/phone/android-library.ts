import type { LibrarySource, TrackRecord } from '@library-manager/core';
import { idOrNull, nativeListing } from './native-listing';
import type { AndroidMusicModule, AndroidSong } from './native-module';

const TRACKS_PER_DISC = 1000;
const UNTAGGED = '<unknown>';

export interface AudioPermission {
  isGranted(): Promise<boolean>;
  request(): Promise<boolean>;
}

export function androidSongUri(id: string): string {
  return `content://media/external/audio/media/${id}`;
}

function toAndroidRecord({ durationMs, discAndTrack, ...song }: AndroidSong): TrackRecord {
  const albumId = idOrNull(song.albumId);
  return {
    ...song,
    artistName: song.artistName === UNTAGGED ? '' : song.artistName,
    albumTitle: song.albumTitle === UNTAGGED ? '' : song.albumTitle,
    artistId: idOrNull(song.artistId),
    albumId,
    durationSec: durationMs / 1000,
    discNumber: Math.floor(discAndTrack / TRACKS_PER_DISC) || null,
    trackNumber: discAndTrack % TRACKS_PER_DISC,
    artworkUrl: albumId && `content://media/external/audio/albumart/${albumId}`,
  };
}

export function createAndroidLibrary(
  native: AndroidMusicModule,
  permission: AudioPermission,
): LibrarySource {
  let wasRefused = false;

  async function begin(): Promise<'granted'> {
    await native.startWatching();
    return 'granted';
  }

  return {
    ...nativeListing(native, toAndroidRecord),
    // Android does not say whether it has asked before, and it may ask again.
    async checkAccess() {
      if (await permission.isGranted()) return begin();
      return wasRefused ? 'denied' : 'notAsked';
    },
    async requestAccess() {
      wasRefused = !(await permission.request());
      return wasRefused ? 'denied' : begin();
    },
    isReachable: async () => true,
    listPlayedSince: async () => [],
  };
}
