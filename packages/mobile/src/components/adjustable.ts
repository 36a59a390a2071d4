import type { ViewProps } from 'react-native';

interface Adjustable {
  label: string;
  value: number;
  max: number;
  text?: string;
  onStep: (step: 1 | -1) => void;
}

/** Makes a view one control that a screen reader steps through. */
export function adjustable({ label, value, max, text, onStep }: Adjustable): ViewProps {
  return {
    accessible: true,
    // On iOS, role="slider" does not let VoiceOver adjust.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
