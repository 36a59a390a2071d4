import { create } from 'zustand';
import { failureText } from '../text/failure-text';
import { i18n } from '../text/translations';

export interface Notice {
  text: string;
  isFailure?: boolean;
  /** The notice goes when this track does, so that its action cannot hit another. */
  trackId?: string;
  action?: { label: string; run: () => Promise<unknown> };
}

/** The one brief message on screen. A new one takes its place. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(notice: Notice | null): void {
  useNotice.setState({ notice });
}

export function dropNoticeAbout(trackId: string | null): void {
  if (useNotice.getState().notice?.trackId === trackId) showNotice(null);
}

export function offerUndo(text: string, undo: () => Promise<unknown>): void {
  showNotice({ text, action: { label: i18n.t('undo'), run: undo } });
}

/** Sets off work that a tap asked for, and tells the listener if it fails. */
export function attempt(work: Promise<unknown>): void {
  work.catch((error: unknown) => showNotice({ text: failureText(error), isFailure: true }));
}
