import { clamp } from '@library-manager/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { adjustable } from '../adjustable';

const THUMB_HEIGHT = 56;
const SPOKEN_STEP = 0.05;

interface ScrollProgress {
  /** From 0 at the top to 1 at the end. */
  progress: SharedValue<number>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useScrollProgress(): ScrollProgress {
  const progress = useSharedValue(0);
  return {
    progress,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const reach = Math.max(1, contentSize.height - layoutMeasurement.height);
      progress.set(clamp(contentOffset.y / reach, 0, 1));
    },
  };
}

interface ListThumbProps {
  progress: SharedValue<number>;
  onJump: (fraction: number) => void;
}

/** A slim thumb at the right edge that is dragged to jump through a long list. */
export function ListThumb({ progress, onJump }: ListThumbProps): ReactElement {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(1);
  const [lastJump, setLastJump] = useState(0);
  const grabbedAt = useSharedValue(0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel }],
  }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => grabbedAt.set(progress.get()))
    .onUpdate(({ translationY }) => onJump(clamp(grabbedAt.get() + translationY / travel, 0, 1)))
    .onEnd(() => setLastJump(progress.get()));

  return (
    <View
      pointerEvents="box-none"
      // It starts below the first row, where a list's header keeps its own controls.
      className="absolute bottom-0 right-0 top-12 w-11"
      onLayout={({ nativeEvent }) =>
        setTravel(Math.max(1, nativeEvent.layout.height - THUMB_HEIGHT))
      }
    >
      <GestureDetector gesture={drag}>
        <Animated.View
          {...adjustable({
            label: t('listThumb'),
            value: Math.round(lastJump * 100),
            max: 100,
            onStep(step) {
              const fraction = clamp(progress.get() + step * SPOKEN_STEP, 0, 1);
              setLastJump(fraction);
              onJump(fraction);
            },
          })}
          style={[{ height: THUMB_HEIGHT }, position]}
        >
          <View className="mr-1 mt-2 h-10 w-1 self-end rounded-full bg-faint" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
