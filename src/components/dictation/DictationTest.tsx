import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDictation } from '../../hooks/useDictation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { DictationBar } from './DictationBar';
import { DictationButton } from './DictationButton';
import { DictationNotice } from './DictationNotice';

export function DictationTest() {
  const { t } = useTranslation('dictation');
  const [text, setText] = useState<string>();
  const dictation = useDictation(setText);

  return (
    <Section title={t('test.title')}>
      {dictation.error && <DictationNotice error={dictation.error} />}
      {dictation.status === 'idle' ? (
        <ListGroup>
          <ListRow
            title={text ?? t('test.placeholder')}
            titleProps={{ color: text === undefined ? 'textSecondary' : 'text' }}
            accessory={<DictationButton dictation={dictation} />}
          />
        </ListGroup>
      ) : (
        <DictationBar dictation={dictation} />
      )}
    </Section>
  );
}
