import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { Answer } from '../protocols/envelope/payloads';
import { useAppRuntime } from './useAppRuntime';
import { useHaptics } from './useHaptics';

/** Returns a function that answers the item, with a haptic and an announcement. */
export function useAnswerItem(itemId: string): (answer: Answer) => Promise<void> {
  const { t } = useTranslation('inbox');
  const { inboxService } = useAppRuntime();
  const playHaptic = useHaptics();

  return async (answer) => {
    playHaptic(answer.action === 'deny' ? 'warning' : 'success');
    await inboxService.answerItem(itemId, answer);
    AccessibilityInfo.announceForAccessibility(t(`timeline.${answer.action}`));
  };
}
