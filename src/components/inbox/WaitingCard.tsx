import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxStore, useOpenedItem } from '../../hooks/useInboxStore';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { summarizeEvent } from './itemLabels';

/** Shows how many requests are waiting, and what the newest one is. */
export function WaitingCard() {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const count = useInboxStore(({ waitingItems }) => waitingItems.length);
  const newestItem = useOpenedItem(useInboxStore(({ waitingItems }) => waitingItems[0]?.id));

  return (
    newestItem && (
      <Card isPadded={false} borderTone="warning" style={styles.card}>
        <ListRow
          icon="shield"
          tone="warning"
          title={t('waitingCount', { count })}
          titleProps={{ weight: 'semibold' }}
          subtitle={summarizeEvent(t, newestItem.event)}
          hasChevron
          onPress={() => navigation.navigate('Inbox')}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
