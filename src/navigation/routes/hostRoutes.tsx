import type { i18n as I18n } from 'i18next';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { Stack } from '../stack';

export function renderHostRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen name="Hosts" component={SkeletonRows} options={{ title: i18n.t('loading') }} />
    </Stack.Group>
  );
}
