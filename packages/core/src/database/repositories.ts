import { AlbumRepository } from './album-repository';
import { ArtistRepository } from './artist-repository';
import type { Connection } from './connection';
import { EntryRepository } from './entry-repository';
import { FavouriteRepository } from './favourite-repository';
import { JournalRepository } from './journal-repository';
import { PlaylistRepository } from './playlist-repository';
import { QueueRepository } from './queue-repository';
import { ResumePointRepository } from './resume-point-repository';
import { SessionRepository } from './session-repository';
import { StateRepository } from './state-repository';
import { TotalsRepository } from './totals-repository';
import { TrackListRepository } from './track-list-repository';
import { TrackRepository } from './track-repository';
import { WitnessRepository } from './witness-repository';

export interface Repositories {
  tracks: TrackRepository;
  trackLists: TrackListRepository;
  albums: AlbumRepository;
  artists: ArtistRepository;
  playlists: PlaylistRepository;
  entries: EntryRepository;
  favourites: FavouriteRepository;
  resumePoints: ResumePointRepository;
  sessions: SessionRepository;
  totals: TotalsRepository;
  witness: WitnessRepository;
  journal: JournalRepository;
  queue: QueueRepository;
  state: StateRepository;
  /** Empties every table. */
  eraseAll(): Promise<void>;
}

export function createRepositories(connection: Connection): Repositories {
  const tracks = new TrackRepository(connection);
  const sessions = new SessionRepository(connection);
  return {
    tracks,
    sessions,
    trackLists: new TrackListRepository(connection),
    albums: new AlbumRepository(connection),
    artists: new ArtistRepository(connection),
    playlists: new PlaylistRepository(connection),
    entries: new EntryRepository(connection),
    favourites: new FavouriteRepository(connection),
    resumePoints: new ResumePointRepository(connection),
    totals: new TotalsRepository(connection),
    witness: new WitnessRepository(connection),
    journal: new JournalRepository(connection),
    queue: new QueueRepository(connection),
    state: new StateRepository(connection),
    async eraseAll() {
      await sessions.removeAllExcept(null);
      await tracks.removeAll();
      await connection.exec(`
        DELETE FROM albums; DELETE FROM artists; DELETE FROM playlists; DELETE FROM favourites;
        DELETE FROM resume_points; DELETE FROM journal; DELETE FROM witnessed_passes;
        DELETE FROM queue_items; DELETE FROM app_state;`);
    },
  };
}
