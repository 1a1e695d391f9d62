import type { i18n as I18n } from 'i18next';
import { Paywall } from '../../components/paywall/Paywall';
import { ProGate } from '../../components/paywall/ProGate';
import { MirrorScreen } from '../../screens/pro/MirrorScreen';
import { PortPreviewScreen } from '../../screens/pro/PortPreviewScreen';
import { PreviewScreen } from '../../screens/pro/PreviewScreen';
import { SmartNoticesScreen } from '../../screens/pro/SmartNoticesScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderProRoutes(i18n: I18n) {
  return (
    <>
      <Stack.Screen
        name="Paywall"
        component={Paywall}
        options={{ ...MODAL_OPTIONS, title: i18n.t('pro:title'), headerShown: false }}
      />
      <Stack.Group screenLayout={({ children }) => <ProGate>{children}</ProGate>}>
        <Stack.Screen
          name="Preview"
          component={PreviewScreen}
          options={{ title: i18n.t('preview:title') }}
        />
        <Stack.Screen name="PortPreview" component={PortPreviewScreen} options={MODAL_OPTIONS} />
        <Stack.Screen
          name="Mirror"
          component={MirrorScreen}
          options={({ route }) => ({ title: route.params.device.name })}
        />
        <Stack.Screen
          name="SmartNotices"
          component={SmartNoticesScreen}
          options={{ title: i18n.t('smartNotices:title') }}
        />
      </Stack.Group>
    </>
  );
}
