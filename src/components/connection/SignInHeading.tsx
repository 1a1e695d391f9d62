import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Host } from '../../types/host.types';
import { formatHostAddress } from '../hosts/hostAppearance';
import { AppText } from '../ui/AppText';
import { Hero } from '../ui/Hero';

interface SignInHeadingProps {
  host: Host;
}

export function SignInHeading({ host }: SignInHeadingProps) {
  const { t } = useTranslation('hosts');
  return (
    <View>
      <Hero icon="lock" title={t('prompt.signInTitle', { name: host.name })} />
      <AppText isMono variant="footnote" color="textSecondary" align="center">
        {formatHostAddress(host)}
      </AppText>
    </View>
  );
}
