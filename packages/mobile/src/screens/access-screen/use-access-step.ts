import type { AccessState } from '@library-manager/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { IconName } from '../../components/icon';
import { showNotice } from '../../stores/notices';
import { useCore, useDevice } from '../../stores/running-app';

export type BlockedAccess = Exclude<AccessState, 'granted'>;

interface AccessStep {
  icon: IconName;
  title: string;
  text: string;
  action: string;
  run: () => Promise<unknown>;
}

/** What the listener is told, and the one thing that they can do about it. */
export function useAccessStep(access: BlockedAccess): AccessStep {
  const { t } = useTranslation('access');
  const { library } = useCore();
  const { origin } = useDevice();
  switch (access) {
    case 'notAsked':
      return {
        icon: 'headphones',
        title: t('title'),
        text: t(`why.${origin}`),
        action: t(origin === 'expoGo' ? 'useSamples' : 'grant'),
        run: () => library.requestAccess(),
      };
    case 'denied':
      return {
        icon: 'lock',
        title: t('deniedTitle'),
        text: t('denied'),
        action: t('openSettings'),
        run: async () => Linking.openSettings(),
      };
    case 'noSubscription':
      return {
        icon: 'music',
        title: t('noSubscriptionTitle'),
        text: t('noSubscription'),
        action: t('checkAgain'),
        async run() {
          if ((await library.requestAccess()) === access) showNotice({ text: t('stillNone') });
        },
      };
  }
}
