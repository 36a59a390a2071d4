import type { Repositories } from '../../database/repositories';
import { inBatches } from '../../support/collections';
import { withTimeout } from '../../support/time';
import type { LibrarySource, TrackRecord } from '../../types/library';
import type { Context } from '../context';
import { readRecords } from './read-records';

/** Few enough to prepare between two frames. */
const STATEMENT_TRACKS = 500;

/** Copies what the service says of particular tracks into the cache. */
export class TrackRefresher {
  constructor(
    private readonly context: Context,
    private readonly source: LibrarySource,
  ) {}

  async store(
    { tracks, state }: Repositories,
    records: TrackRecord[],
    scan: number = 0,
  ): Promise<void> {
    const now = this.context.clock.now();
    const { importFloor = now } = await state.get('importFloor');
    for (const batch of inBatches(records, STATEMENT_TRACKS)) {
      await tracks.store(batch, { now, importFloor, scan });
    }
  }

  /** Asks for each track by id. This is the only way that a track becomes unavailable. */
  async refresh(trackIds: string[]): Promise<void> {
    const { clock, storage } = this.context;
    const answer = await withTimeout(clock, this.source.findTracks(trackIds));
    const found = readRecords(answer);
    const foundIds = new Set(found.map(({ id }) => id));
    const absent = trackIds.filter((id) => !foundIds.has(id));
    const areGone = absent.length > 0 && found.length === answer.length && (await this.hasMusic());

    await storage.write(['tracks'], async (repositories) => {
      await this.store(repositories, found);
      if (areGone) await repositories.tracks.markUnavailable(absent, clock.now());
    });
  }

  /** A service that has lost its permission or its sign-in answers that it has nothing at all. */
  private async hasMusic(): Promise<boolean> {
    const page = this.source.listTracks({ offset: 0, limit: 1 });
    return (await withTimeout(this.context.clock, page)).records.length > 0;
  }
}
