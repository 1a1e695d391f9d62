import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAnswerItem } from '../../hooks/useAnswerItem';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { OpenedItem } from '../../types/inbox.types';
import { Markdown } from '../chat/Markdown';
import { OpenLinkContext } from '../chat/MarkdownSpans';
import { LinkSheet } from '../terminal/LinkSheet';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RevealedText } from '../ui/RevealedText';
import { Screen } from '../ui/Screen';
import { AnswerTimeline } from './AnswerTimeline';
import { summarizeEvent } from './itemLabels';
import { QuestionForm } from './QuestionForm';
import { RequestHeader } from './RequestHeader';

interface MessageDetailsProps {
  item: OpenedItem;
}

/** A question with its options, or the message with which an agent ended its turn. */
export function MessageDetails({ item }: MessageDetailsProps) {
  const answer = useAction(useAnswerItem(item.id));
  const { content, isAnswerable } = item.event;
  const canAnswer = item.status === 'pending' && isAnswerable;
  const questions = canAnswer && content.type === 'question' ? content.questions : [];

  return (
    <Screen>
      <RequestHeader item={item} />
      {questions.length > 0 ? (
        <QuestionForm
          questions={questions}
          allowsTypedAnswers
          isSubmitting={answer.isPending}
          onSubmit={(selections) => answer.runAction({ action: 'reply', selections })}
        />
      ) : (
        <Card>
          <MessageText item={item} />
        </Card>
      )}
      <AnswerTimeline item={item} />
    </Screen>
  );
}

function MessageText({ item: { event } }: MessageDetailsProps) {
  const { t } = useTranslation('inbox');
  const link = useSheetSubject<string>();
  const { type, text } = event.content;

  if (text === '') {
    return <AppText>{summarizeEvent(t, event)}</AppText>;
  }
  if (type !== 'finished') {
    return (
      <AppText selectable>
        <RevealedText text={text} />
      </AppText>
    );
  }
  return (
    <OpenLinkContext value={link.onOpen}>
      <Markdown text={text} />
      <LinkSheet {...link} url={link.subject ?? ''} />
    </OpenLinkContext>
  );
}
