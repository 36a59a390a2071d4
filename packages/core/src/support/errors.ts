export type RefusalReason =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'playlistFull'
  | 'playlistGone'
  | 'nothingToPlay'
  | 'searchTooLong'
  | 'cloudUnavailable'
  | 'cloudNotErased'
  | 'databaseDamaged'
  | 'databaseNewer'
  | 'timedOut';

/** A failure that the listener can be told about in plain words. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(reason, options);
    this.name = 'Refusal';
  }
}
