import { useTranslation } from 'react-i18next';
import { GUIDE_ICONS } from '../../components/help/guideIcons';
import { GuideStepCard } from '../../components/help/GuideStepCard';
import { Hero } from '../../components/ui/Hero';
import { Screen } from '../../components/ui/Screen';
import { GUIDE_STEPS } from '../../services/help/guideSteps';
import type { ScreenProps } from '../../types/navigation.types';

export function GuideScreen({ route }: ScreenProps<'Guide'>) {
  const { t } = useTranslation('help');
  const { guideId } = route.params;

  return (
    <Screen>
      <Hero
        {...GUIDE_ICONS[guideId]}
        title={t(`guides.${guideId}.title`)}
        message={t(`guides.${guideId}.summary`)}
      />
      {GUIDE_STEPS[guideId].map((step, index) => (
        <GuideStepCard key={step.id} step={step} number={index + 1} />
      ))}
    </Screen>
  );
}
