import { useState } from 'react';
import { ChooseFileStep } from '../../components/backup/ChooseFileStep';
import { PassphraseStep } from '../../components/backup/PassphraseStep';
import { PreviewStep } from '../../components/backup/PreviewStep';
import { RestoredStep } from '../../components/backup/RestoredStep';
import type { BackupFile } from '../../services/backup/backup.service';
import type { RestorePlan } from '../../services/backup/planRestore';

type RestoreStep =
  | { name: 'chooseFile' }
  | { name: 'passphrase'; file: BackupFile }
  | { name: 'preview' | 'restored'; plan: RestorePlan };

export function RestoreScreen() {
  const [step, setStep] = useState<RestoreStep>({ name: 'chooseFile' });

  switch (step.name) {
    case 'chooseFile':
      return <ChooseFileStep onChosen={(file) => setStep({ name: 'passphrase', file })} />;
    case 'passphrase':
      return (
        <PassphraseStep
          file={step.file}
          onUnlocked={(plan) => setStep({ name: 'preview', plan })}
          onRemoveFile={() => setStep({ name: 'chooseFile' })}
        />
      );
    case 'preview':
      return (
        <PreviewStep plan={step.plan} onRestored={(plan) => setStep({ name: 'restored', plan })} />
      );
    case 'restored':
      return <RestoredStep plan={step.plan} />;
  }
}
