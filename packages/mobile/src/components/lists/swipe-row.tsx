import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { attempt } from '../../stores/notices';
import { AppText } from '../app-text';
import type { RowAction } from './list-row';

const COMMITS_AFTER_POINTS = 72;

interface SwipeRowProps {
  label: string;
  onSwipe: () => Promise<unknown>;
  /** Draws the row, which offers the same action to screen readers. */
  children: (action: RowAction) => ReactNode;
}

/** A swipe to the left acts at once, so what it does must come with an Undo. */
export function SwipeRow({ label, onSwipe, children }: SwipeRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={COMMITS_AFTER_POINTS}
      // Leaves a swipe to the right to the navigator, for going back.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => attempt(onSwipe().finally(() => swipeable.current?.close()))}
      renderRightActions={() => (
        <View aria-hidden className="w-32 items-end justify-center bg-card pr-5">
          <AppText variant="control" tone="danger">
            {label}
          </AppText>
        </View>
      )}
    >
      {/* With a mouse, the end of a drag would otherwise also be a click on the row. */}
      <View pointerEvents={isSwiping ? 'none' : 'auto'}>
        {children({ label, run: () => attempt(onSwipe()) })}
      </View>
    </ReanimatedSwipeable>
  );
}
