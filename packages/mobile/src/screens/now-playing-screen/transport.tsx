import type { RepeatMode } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/controls/icon-button';
import { Icon } from '../../components/icon';
import { usePlayerStatus } from '../../stores/core-stores';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';

const NEXT_REPEAT: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export function Transport(): ReactElement {
  const { t } = useTranslation(['nowPlaying', 'common']);
  const { playback } = useCore();
  const isPlaying = usePlayerStatus(({ state }) => state === 'playing');
  const shuffled = usePlayerStatus((status) => status.shuffled);
  const canShuffle = usePlayerStatus((status) => status.canShuffle);
  const repeat = usePlayerStatus((status) => status.repeat);
  const onDot = <View className="absolute bottom-1 h-1 w-1 rounded-full bg-heading" />;
  return (
    <View className="flex-row items-center justify-between px-4 py-4">
      <IconButton
        icon="shuffle"
        tone={shuffled ? 'heading' : 'faint'}
        label={t(shuffled ? 'shuffleOn' : 'shuffleOff')}
        disabled={!canShuffle}
        onPress={() => attempt(playback.setShuffled(!shuffled))}
      >
        {shuffled && onDot}
      </IconButton>
      <IconButton
        icon="skip-back"
        size={28}
        label={t('previous')}
        onPress={() => attempt(playback.previous())}
      />
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'common:pause' : 'common:play')}
        onPress={() => attempt(playback.toggle())}
        className={`h-14 w-14 items-center justify-center rounded-full bg-heading active:opacity-60 ${isPlaying ? '' : 'pl-1'}`}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={26} tone="inverse" />
      </Pressable>
      <IconButton
        icon="skip-forward"
        size={28}
        label={t('common:next')}
        onPress={() => attempt(playback.next())}
      />
      <IconButton
        icon="repeat"
        tone={repeat === 'off' ? 'faint' : 'heading'}
        label={t(`repeat.${repeat}`)}
        onPress={() => attempt(playback.setRepeat(NEXT_REPEAT[repeat]))}
      >
        {repeat !== 'off' && onDot}
        {repeat === 'one' && (
          <AppText variant="tiny" tone="heading" className="absolute right-0.5 top-1">
            {t('repeatOneMark')}
          </AppText>
        )}
      </IconButton>
    </View>
  );
}
