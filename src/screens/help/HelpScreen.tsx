import { useTranslation } from 'react-i18next';
import { GUIDE_ICONS } from '../../components/help/guideIcons';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import type { ScreenProps } from '../../types/navigation.types';

const SECTIONS = [
  { id: 'firstHost', guideIds: ['macHost', 'linuxHost', 'wslHost', 'keys'] },
  { id: 'connecting', guideIds: ['multiplexers', 'mosh', 'eternalTerminal'] },
  { id: 'anywhere', guideIds: ['tailscale', 'tunnel'] },
  { id: 'phone', guideIds: ['agents', 'newPhone', 'lostPhone'] },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation('help');

  return (
    <Screen>
      {SECTIONS.map(({ id, guideIds }) => (
        <Section
          key={id}
          title={t(`sections.${id}`)}
          footer={id === 'phone' ? t('offlineNote') : undefined}
        >
          <ListGroup>
            {guideIds.map((guideId) => (
              <ListRow
                key={guideId}
                {...GUIDE_ICONS[guideId]}
                title={t(`guides.${guideId}.title`)}
                subtitle={t(`guides.${guideId}.summary`)}
                hasChevron
                onPress={() => navigation.navigate('Guide', { guideId })}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
