import { useAction } from '../../hooks/useAction';
import { useAnswerItem } from '../../hooks/useAnswerItem';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useNow } from '../../hooks/useNow';
import { hasMultipleQuestions } from '../../protocols/envelope/payloads';
import type { OpenedItem } from '../../types/inbox.types';
import { AnswerTimeline } from '../inbox/AnswerTimeline';
import { QuestionForm } from '../inbox/QuestionForm';
import { ReplySheet } from '../inbox/ReplySheet';
import { RequestCard } from '../inbox/RequestCard';
import { RequestPreview } from '../inbox/RequestPreview';
import { Markdown } from './Markdown';

interface ItemCardProps {
  item: OpenedItem;
}

/** A request that the inbox has. Its answer travels through the relay. */
export function ItemCard({ item }: ItemCardProps) {
  const now = useNow();
  const reply = useDisclosure();
  const answer = useAction(useAnswerItem(item.id));
  const { content, isAnswerable } = item.event;

  if (item.kind === 'done') {
    return <Markdown text={content.text} />;
  }
  if (item.status !== 'pending') {
    return (
      <>
        <RequestPreview event={item.event} />
        <AnswerTimeline item={item} />
      </>
    );
  }
  if (content.type === 'question' && content.questions.length > 0 && isAnswerable) {
    return (
      <QuestionForm
        questions={content.questions}
        itemId={item.id}
        // The composer is the text field of a single question.
        allowsTypedAnswers={hasMultipleQuestions(item.event)}
        isSubmitting={answer.isPending}
        onSubmit={(selections) => answer.runAction({ action: 'reply', selections })}
      />
    );
  }
  return (
    <>
      <RequestCard item={item} now={now} borderTone="warning" onReply={reply.onOpen} />
      <ReplySheet {...reply} itemId={item.id} />
    </>
  );
}
