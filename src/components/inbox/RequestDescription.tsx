import { compact } from 'es-toolkit';
import type { AgentEvent } from '../../protocols/envelope/payloads';
import { AppText } from '../ui/AppText';
import { RevealedText } from '../ui/RevealedText';

interface RequestDescriptionProps {
  event: AgentEvent;
  numberOfLines?: number;
}

/** The agent's own description of its request, and the smart notice. */
export function RequestDescription({
  event: { content, notice },
  numberOfLines,
}: RequestDescriptionProps) {
  return compact([content.type === 'command' && content.description, notice]).map((text, index) => (
    <AppText key={index} variant="footnote" color="textSecondary" numberOfLines={numberOfLines}>
      <RevealedText text={text} />
    </AppText>
  ));
}
