import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { PackageLicense } from '../../types/help.types';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';

/** Licence files are wrapped at 80 columns, which is wider than a phone, so lines are joined. */
function splitParagraphs(text: string): string[] {
  return text.split(/\n\s*\n/).map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

export function LicenseSheet({
  isOpen,
  onClose,
  name,
  version,
  license,
  text,
}: SheetControlProps & PackageLicense) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={name}>
      <SheetTitle isMono title={name} subtitle={compact([version, license]).join(' · ')} />
      {splitParagraphs(text).map((paragraph, index) => (
        <AppText key={index} variant="footnote" color="textSecondary" selectable>
          {paragraph}
        </AppText>
      ))}
      <Button variant="secondary" label={t('done')} onPress={onClose} />
    </Sheet>
  );
}
