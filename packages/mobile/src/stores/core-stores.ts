import type { MirrorStatus, PlaybackStatus, PreferenceValues } from '@library-manager/core';
import { useStore } from 'zustand';
import { useCore } from './running-app';

// The core keeps these zustand stores. A component selects one small value from them.

export function usePlayerStatus<Value>(select: (status: PlaybackStatus) => Value): Value {
  return useStore(useCore().playback.status, select);
}

export function usePreference<Key extends keyof PreferenceValues>(key: Key): PreferenceValues[Key] {
  return useStore(useCore().preferences.values, (values) => values[key]);
}

export function useMirrorStatus<Value>(select: (status: MirrorStatus) => Value): Value {
  return useStore(useCore().mirror.status, select);
}
