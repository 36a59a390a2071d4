import { MAX_NAME_LENGTH, MAX_PLAYLIST_ENTRIES, Refusal } from '@library-manager/core';
import { i18n } from './translations';

const LIMITS = { nameLength: MAX_NAME_LENGTH, entries: MAX_PLAYLIST_ENTRIES };

export function failureText(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(error.reason, { ns: 'failures', ...LIMITS });
  const detail = error instanceof Error ? error.message : String(error);
  return i18n.t('unexpected', { ns: 'failures', detail });
}
