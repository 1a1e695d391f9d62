import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListeningPort } from '../../types/preview.types';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** Keeps the devices in view on a computer that runs many services. */
const COLLAPSED_ROW_COUNT = 4;
/** At a larger scale, the line breaks inside the port number. */
const MAX_ADDRESS_FONT_SCALE = 1.6;

interface PortListProps {
  ports: ListeningPort[];
  onOpen: (port: number) => void;
}

export function PortList({ ports, onOpen }: PortListProps) {
  const { t } = useTranslation('preview');
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePorts = isExpanded ? ports : ports.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <ListGroup>
      {ports.length === 0 && (
        <ListRow icon="globe" title={t('ports.emptyTitle')} subtitle={t('ports.emptyMessage')} />
      )}
      {visiblePorts.map(({ port, processName, directory }) => (
        <ListRow
          key={port}
          icon="globe"
          tone={directory === undefined ? 'textSecondary' : 'primary'}
          title={`localhost:${port}`}
          titleProps={{ isMono: true, maxFontSizeMultiplier: MAX_ADDRESS_FONT_SCALE }}
          subtitle={compact([processName ?? t('ports.unknownProcess'), directory]).join(' · ')}
          subtitleProps={{
            isMono: processName !== undefined,
            numberOfLines: 1,
            ellipsizeMode: 'middle',
            maxFontSizeMultiplier: MAX_ADDRESS_FONT_SCALE,
          }}
          hasChevron
          onPress={() => onOpen(port)}
        />
      ))}
      {visiblePorts.length < ports.length && (
        <ListRow
          icon="chevron-down"
          title={t('ports.showAll')}
          value={String(ports.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
