import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressLineProps {
  fraction: number;
  className?: string;
}

/** Only a picture: the text beside it gives the figure. */
export function ProgressLine({ fraction, className = 'h-0.5' }: ProgressLineProps): ReactElement {
  return (
    <View aria-hidden className={`overflow-hidden rounded-full bg-groove ${className}`}>
      <View className="h-full bg-heading" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
