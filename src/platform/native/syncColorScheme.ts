import { Appearance } from 'react-native';
import type { SettingsService } from '../../services/settings.service';

/** Applies the app's appearance to what the OS draws: the terminal's keyboard, pickers, prompts. */
export function syncColorScheme({
  getSettings,
  onChange,
}: Pick<SettingsService, 'getSettings' | 'onChange'>): void {
  function applyColorScheme(): void {
    const { appearance } = getSettings();
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }

  applyColorScheme();
  onChange(applyColorScheme);
}
