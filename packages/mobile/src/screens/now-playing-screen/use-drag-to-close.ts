import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSES_AFTER_POINTS = 120;
const CLOSES_AT_SPEED = 900;

export function useDragToClose(close: () => void): {
  gesture: PanGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSES_AFTER_POINTS || velocityY > CLOSES_AT_SPEED) scheduleOnRN(close);
      else offset.set(withTiming(0));
    });
  return { gesture, style };
}
