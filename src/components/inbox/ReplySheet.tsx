import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerItem } from '../../hooks/useAnswerItem';
import { useInboxStore, useOpenedItem } from '../../hooks/useInboxStore';
import type { OpenedItem } from '../../types/inbox.types';
import { Button } from '../ui/Button';
import { DiscardChangesGuard } from '../ui/DiscardChangesGuard';
import { ErrorNotice } from '../ui/ErrorNotice';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { TextField } from '../ui/TextField';
import { describeSource } from './itemLabels';
import { RequestPreview } from './RequestPreview';

interface ReplySheetProps extends SheetControlProps {
  itemId: string | undefined;
}

interface ReplyFormProps {
  item: OpenedItem;
  initialText: string;
  onChangeText: (text: string) => void;
  onSent: () => void;
}

/** Keeps each item's draft when it closes, and asks before leaving the screen would lose one. */
export function ReplySheet({ itemId, isOpen, onClose }: ReplySheetProps) {
  const { t } = useTranslation('inbox');
  const item = useOpenedItem(itemId);
  const [draftsByItemId, setDraftsByItemId] = useState<ReadonlyMap<string, string>>(new Map());
  const hasUnsentDraft = useInboxStore(({ waitingItems }) =>
    waitingItems.some(({ id }) => draftsByItemId.get(id)),
  );

  return (
    item && (
      <>
        <Sheet isOpen={isOpen} onClose={onClose} label={t('reply.title')}>
          <SheetTitle title={t('reply.title')} subtitle={describeSource(t, item)} />
          <RequestPreview event={item.event} />
          <ReplyForm
            key={item.id}
            item={item}
            initialText={draftsByItemId.get(item.id) ?? ''}
            onChangeText={(text) =>
              setDraftsByItemId((drafts) => new Map(drafts).set(item.id, text))
            }
            onSent={onClose}
          />
        </Sheet>
        <DiscardChangesGuard hasUnsavedChanges={hasUnsentDraft} />
      </>
    )
  );
}

function ReplyForm({ item, initialText, onChangeText, onSent }: ReplyFormProps) {
  const { t } = useTranslation('inbox');
  // Props reach a sheet's portal one render late, which would make a controlled field's cursor jump.
  const [text, setText] = useState(initialText);
  const reply = useMutation({ mutationFn: useAnswerItem(item.id) });
  const isApproval = item.kind === 'approval';

  return (
    <>
      <TextField
        label={t('reply.fieldLabel')}
        placeholder={isApproval ? t('reply.approvalPlaceholder') : undefined}
        hint={isApproval ? t('reply.approvalHint') : undefined}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onChangeText(newText);
        }}
        multiline
        autoCorrect
        autoCapitalize="sentences"
      />
      {reply.error && <ErrorNotice error={reply.error} />}
      <Button
        label={t(isApproval ? 'reply.denyAndSend' : 'actions.sendAnswer')}
        isDisabled={text.trim() === ''}
        isLoading={reply.isPending}
        onPress={() => reply.mutate({ action: 'reply', text: text.trim() }, { onSuccess: onSent })}
      />
    </>
  );
}
