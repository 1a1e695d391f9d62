import { partition, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgentStatus } from '../../protocols/envelope/helperApi';
import type { Agent } from '../../protocols/envelope/payloads';
import { AGENT_NAMES } from '../../protocols/envelope/payloads';
import type { Tone } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

const AGENT_TONES: Record<Agent, Tone> = {
  claude: 'warning',
  codex: 'primary',
  gemini: 'violet',
  opencode: 'cyan',
};

interface AgentSwitchesProps {
  agents: AgentStatus[];
  selectedAgents: Agent[];
  onChange: (selectedAgents: Agent[]) => void;
}

export function AgentSwitches({ agents, selectedAgents, onChange }: AgentSwitchesProps) {
  const { t } = useTranslation('pairing');
  const [foundAgents, otherAgents] = partition(agents, ({ isFound }) => isFound);
  const [areOthersShown, setAreOthersShown] = useState(foundAgents.length === 0);
  const unreadableAgents = agents.filter(({ hookState }) => hookState === 'unreadable');

  function renderSwitch({ agent, settingsPath, hookState }: AgentStatus) {
    return (
      <SwitchRow
        key={agent}
        icon="cpu"
        tone={AGENT_TONES[agent]}
        title={AGENT_NAMES[agent]}
        subtitle={settingsPath}
        subtitleProps={{ isMono: true, variant: 'caption' }}
        disabled={hookState === 'unreadable'}
        isOn={selectedAgents.includes(agent)}
        onChange={() => onChange(xor(selectedAgents, [agent]))}
      />
    );
  }

  return (
    <>
      {foundAgents.length > 0 ? (
        <Section title={t('agents.found')}>
          <ListGroup>{foundAgents.map(renderSwitch)}</ListGroup>
        </Section>
      ) : (
        <Notice icon="info" tone="primary" message={t('agents.noneFound')} />
      )}
      {unreadableAgents.map(({ agent, settingsPath }) => (
        <Notice
          key={agent}
          icon="alert-triangle"
          message={t('agents.unreadable', { path: settingsPath })}
        />
      ))}
      {areOthersShown && (
        <Section title={t('agents.others')}>
          <ListGroup>{otherAgents.map(renderSwitch)}</ListGroup>
        </Section>
      )}
      {!areOthersShown && otherAgents.length > 0 && (
        <Button
          isCompact
          variant="plain"
          label={t('agents.showOthers')}
          onPress={() => setAreOthersShown(true)}
        />
      )}
    </>
  );
}
