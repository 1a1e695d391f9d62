import { Text } from 'react-native';
import type { BrowserProps } from '../../src/platform/browser.types';

export function FakeBrowser({ initialUrl, label }: BrowserProps) {
  return <Text aria-label={label}>{initialUrl}</Text>;
}
