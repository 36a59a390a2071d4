import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { TabStackRoutes } from '../routes';

/** The stack of the tab that the caller is in. */
export function useTabNavigation(): NativeStackNavigationProp<TabStackRoutes> {
  return useNavigation<NativeStackNavigationProp<TabStackRoutes>>();
}
