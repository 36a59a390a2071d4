import type { TrackRecord } from '@library-manager/core';
import { isRunningInExpoGo } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { filesOf } from '../audio/files-of';
import { openQueuePlayer } from '../audio/open-queue-player';
import type { MusicService } from '../music-service-types';
import { listedSource } from './listed-source';
import { SAMPLE_RECORDS } from './sample-catalogue';
import { composeSample } from './sample-music';

/** Expo Go cannot load this app's native module, so it is offered the samples. No real build is. */
export async function openExpoGoSamples(): Promise<MusicService> {
  if (!isRunningInExpoGo()) throw new Error('This build lacks its PhoneMusic native module.');

  const folder = new Directory(Paths.cache, 'samples');
  const source = listedSource(async () => SAMPLE_RECORDS);
  return {
    origin: 'expoGo',
    source: {
      ...source,
      checkAccess: async () => (folder.exists ? 'granted' : 'notAsked'),
      async requestAccess() {
        folder.create({ idempotent: true });
        return 'granted';
      },
    },
    player: await openQueuePlayer(filesOf(source, async (record) => writeSample(folder, record))),
    cloud: null,
  };
}

function writeSample(folder: Directory, record: TrackRecord): string {
  const file = new File(folder, `${record.id}.wav`);
  file.create({ overwrite: true });
  for (const part of composeSample(record)) file.write(part, { append: true });
  return file.uri;
}
