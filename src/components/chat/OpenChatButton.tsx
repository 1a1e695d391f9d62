import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getChatParams } from '../../navigation/itemNavigation';
import type { OpenedItem } from '../../types/inbox.types';
import type { ButtonProps } from '../ui/Button';
import { Button } from '../ui/Button';

interface OpenChatButtonProps extends Pick<
  ButtonProps,
  'variant' | 'maxFontSizeMultiplier' | 'style'
> {
  item: OpenedItem;
}

export function OpenChatButton({ item, ...buttonProps }: OpenChatButtonProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const params = getChatParams(item);

  return (
    params && (
      <Button
        isCompact
        icon="message-square"
        label={t('openChat')}
        onPress={() => navigation.navigate('Chat', params, { pop: true })}
        {...buttonProps}
      />
    )
  );
}
