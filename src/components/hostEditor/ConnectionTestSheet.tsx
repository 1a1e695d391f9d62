import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type {
  ConnectionTestReport,
  ConnectionTestStep,
  ConnectionTestStepResult,
  HostDraft,
} from '../../services/connections/connection.types';
import type { Tone } from '../../theme/tokens';
import { formatHostAddress } from '../hosts/hostAppearance';
import type { ButtonProps } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { StatusPill } from '../ui/StatusPill';

const STEPS: ConnectionTestStep[] = ['nameLookup', 'port', 'hostKey', 'login', 'multiplexer'];

const STATE_ICONS: Record<ConnectionTestStepResult['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'circle', tone: 'textSecondary' },
  running: { icon: 'circle', tone: 'primary' },
  skipped: { icon: 'minus', tone: 'textSecondary' },
  passed: { icon: 'check', tone: 'success' },
  failed: { icon: 'x', tone: 'danger' },
};

interface ConnectionTestSheetProps extends SheetControlProps {
  draft: HostDraft;
}

interface StepRowProps {
  step: ConnectionTestStep;
  result?: ConnectionTestStepResult;
}

/** The test runs while the sheet is open. */
export function ConnectionTestSheet(props: ConnectionTestSheetProps) {
  const { t } = useTranslation('hosts');
  return (
    <Sheet {...props} label={t('test.title')}>
      <ConnectionTest {...props} />
    </Sheet>
  );
}

function ConnectionTest({ draft, onClose }: ConnectionTestSheetProps) {
  const { t } = useTranslation(['hosts', 'common']);
  const { connectionService } = useAppRuntime();
  const [report, setReport] = useState<ConnectionTestReport>();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const query = useQuery({
    queryKey: ['connectionTest', useId(), attemptIndex],
    queryFn: ({ signal }) =>
      connectionService.testConnection(draft, setReport, signal).then(() => null),
  });
  const error =
    STEPS.map((step) => report?.[step]).find((result) => result?.state === 'failed')?.error ??
    query.error;
  const finalState = error ? 'failed' : 'passed';
  const state = query.isPending ? 'running' : finalState;
  const closeButton: ButtonProps = {
    variant: state === 'passed' ? 'primary' : 'secondary',
    label: t(state === 'running' ? 'common:cancel' : 'common:done'),
    onPress: onClose,
  };
  const retryButton = {
    label: t('common:retry'),
    onPress: () => setAttemptIndex(attemptIndex + 1),
  };
  useAnnouncement(t(`test.${state}`));

  return (
    <>
      <SheetTitle
        title={t('test.title')}
        subtitle={formatHostAddress(draft.host)}
        isSubtitleMono
        trailing={<StatusPill label={t(`test.${state}`)} tone={STATE_ICONS[state].tone} />}
      />
      <ListGroup>
        {STEPS.map((step) => (
          <StepRow key={step} step={step} result={report?.[step]} />
        ))}
      </ListGroup>
      {state === 'failed' && <ErrorNotice error={error} />}
      <ButtonRow buttons={state === 'failed' ? [closeButton, retryButton] : [closeButton]} />
    </>
  );
}

function StepRow({ step, result = { state: 'pending' } }: StepRowProps) {
  const { t } = useTranslation('hosts');
  const { state } = result;
  const isInactive = state === 'pending' || state === 'skipped';

  return (
    <ListRow
      {...STATE_ICONS[state]}
      isLoading={state === 'running'}
      title={t(`test.steps.${step}`)}
      titleProps={{ color: isInactive ? 'textTertiary' : 'text' }}
      subtitle={result.state === 'passed' && result.detail}
      subtitleProps={{ isMono: true, variant: 'caption', numberOfLines: 1 }}
      value={state === 'failed' || state === 'skipped' ? t(`test.${state}`) : undefined}
    />
  );
}
