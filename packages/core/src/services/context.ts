import type { Emitter } from 'mitt';
import type { Storage } from '../database/storage';
import type { Clock } from '../types/clock';
import type { CoreEvents } from '../types/events';
import type { Editor } from './sync/editor';

/** What every service is handed. Nothing in the core reaches for a global. */
export interface Context {
  storage: Storage;
  clock: Clock;
  events: Emitter<CoreEvents>;
  editor: Editor;
  newId: () => string;
  random: () => number;
}
