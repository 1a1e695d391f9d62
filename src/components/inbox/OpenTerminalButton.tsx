import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenSession } from '../../hooks/useOpenSession';
import type { OpenedItem } from '../../types/inbox.types';
import type { ButtonProps } from '../ui/Button';
import { Button } from '../ui/Button';

interface OpenTerminalButtonProps extends Pick<
  ButtonProps,
  'variant' | 'maxFontSizeMultiplier' | 'style'
> {
  item: OpenedItem;
}

/** Opens the agent's session, or its host's sessions if the agent runs outside a multiplexer. */
export function OpenTerminalButton({ item, ...buttonProps }: OpenTerminalButtonProps) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const openSession = useOpenSession();
  const { hostId, sessionTarget } = item;

  return (
    hostId !== undefined && (
      <Button
        isCompact
        variant="secondary"
        icon="terminal"
        label={t('actions.openTerminal')}
        onPress={() =>
          sessionTarget
            ? openSession(sessionTarget)
            : navigation.navigate('SessionPicker', { hostId })
        }
        {...buttonProps}
      />
    )
  );
}
