import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function CentredPage({ children }: { children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      role="main"
      className="flex-1 bg-screen"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingTop: top,
        paddingBottom: bottom,
      }}
    >
      {children}
    </ScrollView>
  );
}
