import type { TrackRecord } from '@library-manager/core';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { parseBlob, selectCover } from 'music-metadata';

const HASHED_AT_ONCE_BYTES = 16 * 1024 * 1024;

export interface TaggedFile {
  record: Omit<TrackRecord, 'id' | 'artworkUrl'>;
  cover: Blob | null;
}

/** Null for a file that holds no sound. */
export async function readAudioFile(file: File): Promise<TaggedFile | null> {
  const [parsed] = await Promise.allSettled([parseBlob(file, { duration: true })]);
  if (parsed.status === 'rejected' || !parsed.value.format.duration) return null;

  const { common: tags, format } = parsed.value;
  const picture = selectCover(tags.picture);
  const artistName = firstOf(tags.artist ?? tags.albumartist);
  return {
    cover: picture && new Blob([Uint8Array.from(picture.data)], { type: picture.format }),
    record: {
      title: firstOf(tags.title) || file.name.replace(/\.[^.]+$/, ''),
      artistName,
      albumTitle: firstOf(tags.album),
      albumArtistName: tags.albumartist ?? (tags.compilation ? null : artistName),
      durationSec: format.duration ?? 0,
      genre: tags.genre?.[0] ?? null,
      year: tags.year,
      discNumber: tags.disk.no,
      trackNumber: tags.track.no,
    },
  };
}

/** An ID3 tag can hold several values, with a zero between them. */
function firstOf(values: string = ''): string {
  return values.split('\0')[0]?.trim() ?? '';
}

/** The same for the same content, whatever the file is called. */
export async function fingerprintOf(file: Blob): Promise<string> {
  let hash = new ArrayBuffer(0);
  for (let start = 0; start < file.size; start += HASHED_AT_ONCE_BYTES) {
    const chained = new Blob([hash, file.slice(start, start + HASHED_AT_ONCE_BYTES)]);
    hash = await digest(CryptoDigestAlgorithm.SHA256, await chained.arrayBuffer());
  }
  return [...new Uint32Array(hash, 0, 4)].map((word) => word.toString(36)).join('-');
}
