import type { Repositories } from '../../database/repositories';
import type { Clock } from '../../types/clock';
import type { Edit } from '../../types/edits';
import type { ResumePoint } from '../../types/records';
import { applyEdits } from './apply-edits';

type TrackEdit<Kind> = Pick<Extract<Edit, { kind: Kind }>, 'kind' | 'value'>;

/** The way that anything which syncs is changed, whether or not sync is on. */
export class Editor {
  constructor(
    private readonly clock: Clock,
    readonly deviceId: string,
  ) {}

  async commit(repositories: Repositories, edits: Edit[], laterThan: number = 0): Promise<void> {
    const earliest = Math.max(this.clock.now(), laterThan + 1);
    await repositories.journal.writeLocal(edits, earliest, this.deviceId);
    await applyEdits(repositories, edits);
  }

  /** Carries on the record that the track already has, whichever phone began it. */
  async commitForTrack(
    repositories: Repositories,
    trackId: string,
    edit: TrackEdit<'favourite'> | TrackEdit<'resumePoint'>,
  ): Promise<void> {
    const [latest] = await repositories.journal.latestByTrack(edit.kind, [trackId]);
    const key = latest?.key ?? `${this.deviceId}/${trackId}`;
    await this.commit(repositories, [{ ...edit, parent: '', key, trackId }], latest?.updatedAt);
  }

  commitResumePoint(repositories: Repositories, { trackId, ...value }: ResumePoint): Promise<void> {
    return this.commitForTrack(repositories, trackId, { kind: 'resumePoint', value });
  }
}
