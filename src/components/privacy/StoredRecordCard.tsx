import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import type { RecordDescription } from './describeStoredRecords';
import { formatFieldValue } from './describeStoredRecords';

interface StoredRecordCardProps {
  record: RecordDescription;
}

export function StoredRecordCard({ record }: StoredRecordCardProps) {
  const { t, i18n } = useTranslation('privacy');

  return (
    <View style={styles.card}>
      <Section title={record.title}>
        <ListGroup>
          {record.fields.map(([name, value]) => (
            <View key={name} accessible style={styles.field}>
              <AppText variant="footnote" color="textSecondary">
                {t(`stored.fields.${name}`)}
              </AppText>
              <AppText isMono selectable variant="footnote" style={styles.value}>
                {formatFieldValue(i18n, [name, value])}
              </AppText>
            </View>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '100%' },
});
