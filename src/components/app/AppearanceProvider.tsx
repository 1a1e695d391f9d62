import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { ColorsContext } from '../../hooks/useColors';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { darkColors, lightColors } from '../../theme/tokens';

interface AppearanceProviderProps {
  children: ReactNode;
}

export function AppearanceProvider({ children }: AppearanceProviderProps) {
  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemAppearance = useColorScheme();
  const isLight = (appearance === 'system' ? systemAppearance : appearance) === 'light';
  const colors = isLight ? lightColors : darkColors;

  return (
    <ColorsContext value={colors}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      <View style={[styles.root, { backgroundColor: colors.background }]}>{children}</View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
