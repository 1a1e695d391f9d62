import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAnswerItem } from '../../hooks/useAnswerItem';
import type { OpenedItem } from '../../types/inbox.types';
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
  const { t } = useTranslation('inbox');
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
          isSubmitting={answer.isPending}
          onSubmit={(selections) => answer.runAction({ action: 'reply', selections })}
        />
      ) : (
        <Card>
          <AppText selectable>
            {content.text === '' ? (
              summarizeEvent(t, item.event)
            ) : (
              <RevealedText text={content.text} />
            )}
          </AppText>
        </Card>
      )}
      <AnswerTimeline item={item} />
    </Screen>
  );
}
