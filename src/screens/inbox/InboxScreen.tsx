import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InboxTab } from '../../components/inbox/EmptyInbox';
import { InboxList } from '../../components/inbox/InboxList';
import { ReplySheet } from '../../components/inbox/ReplySheet';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useInboxStore } from '../../hooks/useInboxStore';
import { useItemReply } from '../../hooks/useItemReply';
import { spacing } from '../../theme/tokens';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { paddingHorizontal } = useContentStyle();
  const itemCount = useInboxStore(({ waitingItems }) => waitingItems.length);
  const [tab, setTab] = useState<InboxTab>('waiting');
  const reply = useItemReply();
  const waitingLabel =
    itemCount > 0 ? t('tabs.waitingWithCount', { itemCount }) : t('tabs.waiting');

  return (
    <>
      <View style={[styles.tabs, { paddingHorizontal }]}>
        <SegmentedControl
          label={t('title')}
          options={[
            { value: 'waiting', label: waitingLabel },
            { value: 'history', label: t('tabs.history') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      <InboxList key={tab} tab={tab} onReply={reply.onOpen} />
      <ReplySheet {...reply} itemId={reply.subject} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
