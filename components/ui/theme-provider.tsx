import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, PaperProvider, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';
import { ColorsContext } from '@/hooks/use-theme';

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors): MD3Theme {
  return {
    ...baseTheme,
    dark: colors === DARK_COLORS,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.page,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      background: colors.page,
      surface: colors.page,
      onSurface: colors.text,
      surfaceVariant: colors.backdrop,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level3: colors.page },
    },
  };
}

/** Provides the colour roles and the Paper theme for the system's colour scheme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  // Paper's default theme. Importing it by name would put all of Paper into the bundle.
  const baseTheme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(baseTheme, colors), [baseTheme, colors]);
  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
