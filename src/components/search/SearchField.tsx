import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchStore } from '../../hooks/useSearchStore';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Spinner } from '../ui/Spinner';
import { TextField } from '../ui/TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation('search');
  const isRefreshing = useSearchStore((state) => state.isRefreshing);

  return (
    <TextField
      role="searchbox"
      label={t('title')}
      isLabelHidden
      icon="search"
      placeholder={t('placeholder')}
      autoFocus
      returnKeyType="go"
      submitBehavior="submit"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      containerStyle={styles.field}
      accessory={
        <View style={[styles.accessories, query === '' && styles.endMargin]}>
          {isRefreshing && <Spinner color="textTertiary" />}
          {query !== '' && (
            <IconButton
              icon="x-circle"
              size={18}
              color="textTertiary"
              label={t('clear')}
              onPress={() => onChange('')}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  accessories: { flexDirection: 'row', alignItems: 'center' },
  endMargin: { marginRight: spacing.md },
});
