import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStore } from '../../hooks/useConnectionStore';
import { Sheet } from '../ui/Sheet';
import { BannerPrompt } from './BannerPrompt';
import { ChallengePrompt } from './ChallengePrompt';
import { ChangedHostKeyPrompt, UnknownHostKeyPrompt } from './HostKeyPrompts';
import { PasswordPrompt } from './PasswordPrompt';
import type { PromptProps } from './prompt.types';

/** Shows the oldest question that a connection is waiting on, over any screen. */
export function ConnectionPromptSheet() {
  const { t } = useTranslation('hosts');
  const pendingPrompt = useConnectionStore((state) => state.prompts[0]);
  // An answered prompt stays on the sheet while that animates out.
  const [prompt, setPrompt] = useState(pendingPrompt);
  if (pendingPrompt && pendingPrompt !== prompt) {
    setPrompt(pendingPrompt);
  }

  return (
    prompt && (
      <Sheet
        isOpen={pendingPrompt !== undefined}
        key={prompt.id}
        onClose={prompt.cancel}
        label={t('prompt.signInTitle', { name: prompt.host.name })}
      >
        <PromptContent prompt={prompt} />
      </Sheet>
    )
  );
}

function PromptContent({ prompt }: PromptProps) {
  switch (prompt.kind) {
    case 'unknownHostKey':
      return <UnknownHostKeyPrompt prompt={prompt} />;
    case 'changedHostKey':
      return <ChangedHostKeyPrompt prompt={prompt} />;
    case 'password':
      return <PasswordPrompt prompt={prompt} />;
    case 'challenge':
      return <ChallengePrompt prompt={prompt} />;
    case 'banner':
      return <BannerPrompt prompt={prompt} />;
  }
}
