import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../../i18n/formatters';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface TimestampProps {
  date: string;
}

/** The time of day at the end of a list row. */
export function Timestamp({ date }: TimestampProps) {
  const { i18n } = useTranslation();
  return (
    <AppText variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {formatClockTime(i18n, date)}
    </AppText>
  );
}
