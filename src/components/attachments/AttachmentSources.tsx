import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { AttachmentSource } from '../../hooks/useAttachment';
import { useErrorText } from '../../hooks/useErrorText';
import { hasErrorCode } from '../../utils/appError';
import { ErrorNotice } from '../ui/ErrorNotice';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SheetTitle } from '../ui/SheetTitle';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'clipboard', icon: 'clipboard' },
  { source: 'photos', icon: 'image' },
  { source: 'files', icon: 'folder' },
];

interface PickErrorNoticeProps {
  error: Error | null;
}

interface AttachmentSourcesProps extends PickErrorNoticeProps {
  onPick: (source: AttachmentSource) => void;
}

export function AttachmentSources({ error, onPick }: AttachmentSourcesProps) {
  const { t } = useTranslation('files');

  return (
    <>
      <SheetTitle title={t('attachment.title')} />
      {error && <PickErrorNotice error={error} />}
      <ListGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            tone="primary"
            title={t(`attachment.${source}`)}
            subtitle={t(`attachment.${source}Hint`)}
            onPress={() => onPick(source)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function PickErrorNotice({ error }: PickErrorNoticeProps) {
  const { t } = useTranslation();
  const { title, message } = useErrorText(error);
  const settingsAction = useAction(useAppRuntime().adapters.externalApps.openAppSettings);

  if (hasErrorCode(error, 'photosRefused')) {
    const action = { label: t('openSettings'), onPress: settingsAction.runAction };
    return <Notice icon="lock" title={title} message={message} action={action} />;
  }
  if (hasErrorCode(error, 'clipboardHasNoImage')) {
    return <Notice icon="clipboard" title={title} message={message} />;
  }
  return <ErrorNotice error={error} />;
}
