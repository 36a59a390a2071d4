import { runShortcut, type ShortcutName } from '@library-manager/core';
import { useEffect, useState } from 'react';
import { launchingShortcut, offerQuickActions, onShortcut } from '../services/shortcut-links';
import { attempt, showNotice } from '../stores/notices';
import { useCore, useDevice } from '../stores/running-app';
import { i18n } from '../text/translations';

/** Runs links and quick actions. One that comes before access is granted waits for it. */
export function useShortcuts(hasAccess: boolean): void {
  const core = useCore();
  const device = useDevice();
  const [request, setRequest] = useState<{ name: ShortcutName } | null>(null);

  useEffect(() => {
    attempt(
      offerQuickActions({
        resume: i18n.t('shortcuts.resume'),
        'shuffle-favourites': i18n.t('shortcuts.shuffle-favourites'),
      }),
    );
    attempt(launchingShortcut(device).then((name) => name && setRequest({ name })));
    return onShortcut((name) => setRequest({ name }));
  }, [device]);

  useEffect(() => {
    if (!hasAccess || request === null) return;
    const { name } = request;
    attempt(
      runShortcut(name, core)
        .then((played) => played || showNotice({ text: i18n.t(`shortcuts.nothingFor.${name}`) }))
        .finally(() => setRequest((latest) => (latest === request ? null : latest))),
    );
  }, [core, hasAccess, request]);
}
