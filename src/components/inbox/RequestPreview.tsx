import type { AgentEvent } from '../../protocols/envelope/payloads';
import { getPreview } from '../../services/inbox/requestPreview';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { RevealedText } from '../ui/RevealedText';

interface RequestPreviewProps {
  event: AgentEvent;
}

/** The start of a request, or all of it if it is short. */
export function RequestPreview({ event: { content, directory } }: RequestPreviewProps) {
  const { text } = getPreview(
    content.type === 'edit' ? content.filePaths.join('\n') : content.text,
  );

  if (content.type === 'question') {
    return (
      <AppText>
        <RevealedText text={text} />
      </AppText>
    );
  }
  return (
    <CodeBox>
      <AppText isMono variant="footnote">
        {content.type === 'command' && (
          <AppText isMono variant="footnote" color="textTertiary">
            {'$ '}
          </AppText>
        )}
        <RevealedText text={text} />
      </AppText>
      <AppText isMono variant="caption" color="textTertiary">
        <RevealedText text={directory} />
      </AppText>
    </CodeBox>
  );
}
