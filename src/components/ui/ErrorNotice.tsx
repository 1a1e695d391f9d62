import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import { hasErrorCode } from '../../utils/appError';
import type { ButtonProps } from './Button';
import { ErrorDetails } from './ErrorDetails';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  action?: ButtonProps;
  tone?: Tone;
}

/** An error shown inline, beside a form or cached content. */
export function ErrorNotice({ error, action, tone = 'danger' }: ErrorNoticeProps) {
  const { title, message } = useErrorText(error);

  if (hasErrorCode(error, 'noNetwork')) {
    return <Notice icon="wifi-off" title={title} message={message} action={action} />;
  }
  return (
    <Notice icon="alert-triangle" tone={tone} title={title} message={message} action={action}>
      <View style={styles.details}>
        <ErrorDetails error={error} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  details: { marginBottom: -spacing.md },
});
