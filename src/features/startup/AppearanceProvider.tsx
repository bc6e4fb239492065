import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import type { Settings } from '../../store/schemas';
import { ColorSchemeContext } from '../../ui/theme';

export function AppearanceProvider({ appearance, children }: PropsWithChildren<Pick<Settings, 'appearance'>>) {
  const { setSystemAppearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
