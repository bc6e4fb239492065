import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useDisplaySettings } from '../../ui/displaySettings';
import { useTheme } from '../../ui/theme';

export function ScreenStack() {
  const { isMotionReduced } = useDisplaySettings();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    // The native container's background shows during a transition and a rotation.
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          // From iOS 26 a drag anywhere would go back, competing with sliders, charts and open sheets.
          fullScreenGestureEnabled: false,
        }}
      />
    </ThemeProvider>
  );
}
