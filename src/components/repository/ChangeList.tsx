import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DiffFile } from '../../services/diff/diff.types';
import { joinPath } from '../../services/files/remotePath';
import { buildChangeRows, getDefaultExpandedKeys } from '../../services/repository/buildChangeRows';
import { formatQuote } from '../../services/repository/formatQuote';
import type { RepositoryChanges } from '../../services/repository/readChanges';
import type { SessionTarget } from '../../types/session.types';
import { Button } from '../ui/Button';
import { RefreshableList } from '../ui/RefreshableList';
import { ScreenFooter } from '../ui/Screen';
import { ChangeRowView } from './ChangeRowView';
import { ChangeSummary } from './ChangeSummary';

const DRAW_DISTANCE = 250;
/** With FlashList's default of 2, a screen of code lines takes about ten layout passes. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 32 };

interface ChangeListProps {
  target: SessionTarget;
  changes: RepositoryChanges;
  /** Absent until the user expands or collapses a file. */
  expandedKeys?: string[];
  onExpandedKeysChange: (keys: string[]) => void;
  refresh: Action<[]>;
}

export function ChangeList({
  target,
  changes,
  expandedKeys: chosenKeys,
  onExpandedKeysChange,
  refresh,
}: ChangeListProps) {
  const { t } = useTranslation('files');
  const navigation = useAppNavigation();
  const [defaultKeys] = useState(() => getDefaultExpandedKeys(changes));
  const expandedKeys = chosenKeys ?? defaultKeys;
  const rows = useMemo(() => buildChangeRows(changes, expandedKeys), [changes, expandedKeys]);

  function quoteFiles(files: DiffFile[]): void {
    const quotedText = formatQuote(files) || undefined;
    navigation.navigate('Chat', { target, quotedText }, { pop: true });
  }

  function quoteExpandedFiles(): void {
    quoteFiles(rows.flatMap((row) => (row.type === 'header' && row.isExpanded ? [row.file] : [])));
  }

  function openFile(file: DiffFile): void {
    const path = joinPath(changes.rootDirectory, file.path);
    navigation.navigate('FileViewer', { hostId: target.hostId, path });
  }

  return (
    <>
      <RefreshableList
        data={rows}
        // Rows beyond the screen would delay its first paint, and are about to be replaced.
        drawDistance={changes.isPartial ? 0 : DRAW_DISTANCE}
        overrideProps={OVERRIDE_PROPS}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        refresh={refresh}
        ListHeaderComponent={<ChangeSummary changes={changes} />}
        renderItem={({ item: row }) => (
          <ChangeRowView
            row={row}
            onToggle={() => onExpandedKeysChange(xor(expandedKeys, [row.key]))}
            onOpenFile={openFile}
            canQuote={!changes.isPartial}
            onQuote={quoteFiles}
          />
        )}
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="message-square"
          label={t('changes.askAgent')}
          isDisabled={changes.isPartial}
          onPress={quoteExpandedFiles}
        />
      </ScreenFooter>
    </>
  );
}
