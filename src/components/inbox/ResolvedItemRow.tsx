import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import type { EventContent } from '../../protocols/envelope/payloads';
import { canUndoAnswer } from '../../services/inbox/itemTransitions';
import { getPreview } from '../../services/inbox/requestPreview';
import type { OpenedItem } from '../../types/inbox.types';
import type { AppTextProps } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { CONTENT_APPEARANCES, STATUS_APPEARANCES } from './itemAppearance';
import { describeResult, getHeading } from './itemLabels';
import { Timestamp } from './Timestamp';
import { UndoButton } from './UndoButton';

const CODE_TITLE_PROPS: AppTextProps = { isMono: true, variant: 'footnote' };

interface ResolvedItemRowProps {
  item: OpenedItem;
}

function getTitle(t: TFunction<'inbox'>, content: EventContent): string {
  switch (content.type) {
    case 'edit':
      return content.filePaths.join(', ');
    case 'tool':
      return content.toolName;
    case 'finished':
      return content.text.trim().replace(/\n[^]*/, '') || getHeading(t, content);
    default:
      return content.text.trim() || getHeading(t, content);
  }
}

export function ResolvedItemRow({ item }: ResolvedItemRowProps) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const { id, kind, status, decision, event } = item;
  const statusAppearance = STATUS_APPEARANCES[decision?.delivery === 'queued' ? 'pending' : status];
  const numberOfLines = useIsLargeText() ? 2 : 1;
  const canUndo = canUndoAnswer(item);

  return (
    <ListRow
      {...(kind === 'done' ? CONTENT_APPEARANCES[event.content.type] : statusAppearance)}
      title={getPreview(getTitle(t, event.content)).text}
      titleProps={{ numberOfLines, ...(kind === 'approval' && CODE_TITLE_PROPS) }}
      subtitle={describeResult(t, item)}
      subtitleProps={{ numberOfLines: 2 }}
      trailing={!canUndo && <Timestamp date={item.createdAt} />}
      accessory={canUndo && <UndoButton itemId={id} />}
      onPress={() => navigation.navigate('Request', { itemId: id })}
    />
  );
}
