import type { TrackList } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { Pill } from './pill';

export function PlayPills({ list }: { list: TrackList }): ReactElement {
  const { t } = useTranslation();
  const { playback } = useCore();
  return (
    <View className="flex-row flex-wrap justify-center gap-3 py-3">
      <Pill
        look="solid"
        icon="play"
        label={t('playAll')}
        onPress={() => attempt(playback.play({ list }))}
      />

      <Pill
        icon="shuffle"
        label={t('shuffle')}
        onPress={() => attempt(playback.play({ list, shuffle: true }))}
      />
    </View>
  );
}
