import { useEffect } from 'react';
import { Platform } from 'react-native';

/** In a browser, what the back button does on Android. */
export function useEscapeKey(onEscape: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function onKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape') onEscape?.();
    }
    document.addEventListener('keyup', onKeyUp);
    return () => document.removeEventListener('keyup', onKeyUp);
  }, [onEscape]);
}
