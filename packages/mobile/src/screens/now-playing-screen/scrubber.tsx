import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { usePlayerStatus } from '../../stores/core-stores';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { clockTime } from '../../text/durations';
import { colors } from '../../theme/colors';

export function Scrubber(): ReactElement {
  const { t } = useTranslation(['nowPlaying', 'common']);
  const { playback } = useCore();
  const playedSec = usePlayerStatus(({ positionSec }) => Math.floor(positionSec));
  const durationSec = usePlayerStatus((status) => Math.floor(status.durationSec));
  // The thumb stays under the finger, and then where it was dropped until the seek lands.
  const [held, setHeld] = useState<{ grabbedAtSec: number; sec: number } | null>(null);
  const isSliding = useRef(false);
  const shownSec = held?.sec ?? playedSec;

  function drop(sec: number): void {
    isSliding.current = false;
    const dropped = { grabbedAtSec: sec, sec };
    setHeld(dropped);
    attempt(playback.seek(sec).finally(() => setHeld((now) => (now === dropped ? null : now))));
  }

  return (
    <View className="px-6">
      <Slider
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('common:positionOf', {
          position: clockTime(shownSec),
          duration: clockTime(durationSec),
        })}
        value={held?.grabbedAtSec ?? playedSec}
        maximumValue={Math.max(1, durationSec)}
        step={1}
        tapToSeek
        disabled={durationSec === 0}
        onSlidingStart={() => {
          isSliding.current = true;
          setHeld({ grabbedAtSec: playedSec, sec: playedSec });
        }}
        onValueChange={(sec) => {
          if (isSliding.current) setHeld((current) => current && { ...current, sec });
          // A screen reader changes the value without sliding. A browser only echoes it.
          else if (Platform.OS !== 'web') drop(sec);
        }}
        onSlidingComplete={drop}
        minimumTrackTintColor={colors.heading}
        maximumTrackTintColor={colors.groove}
        thumbTintColor={colors.heading}
        style={{ height: 44 }}
      />
      <View pointerEvents="none" className="-mt-2 flex-row justify-between">
        <AppText variant="small" tabular>
          {clockTime(shownSec)}
        </AppText>
        <AppText variant="small" tabular>
          {t('remaining', { time: clockTime(durationSec - shownSec) })}
        </AppText>
      </View>
    </View>
  );
}
