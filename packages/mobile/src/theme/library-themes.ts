import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.heading,
    onPrimary: colors.inverse,
    background: colors.screen,
    surface: colors.card,
    surfaceVariant: colors.groove,
    onSurface: colors.body,
    onSurfaceVariant: colors.secondary,
    outline: colors.groove,
    error: colors.danger,
    backdrop: colors.scrim,
  },
};

export const navigatorTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.heading,
    background: colors.screen,
    card: colors.bar,
    text: colors.body,
    border: colors.line,
    notification: colors.danger,
  },
};
