import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteLocation } from '../../services/files/remotePath';
import {
  getBaseName,
  getParentPath,
  joinPath,
  resolveTypedPath,
} from '../../services/files/remotePath';
import { abbreviatePath } from '../../utils/abbreviatePath';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { RemoteBrowser } from './RemoteBrowser';

/** Matches a path that cannot name a file. */
const DIRECTORY_TEXT_PATTERN = /^~$|(^|\/)\.{0,2}$/;

interface RemotePathFormProps {
  hostId: string;
  location: RemoteLocation;
  onSubmit: (absolutePath: string) => void;
}

/** A path field above a browser, which follows the typed directory and filters by the typed name. */
export function RemotePathForm({ hostId, location, onSubmit }: RemotePathFormProps) {
  const { t } = useTranslation('files');
  const formatDirectory = (path: string) =>
    joinPath(abbreviatePath(path, location.homeDirectory), '');
  const [text, setText] = useState(formatDirectory(location.directory));
  const path = resolveTypedPath(text, location);
  const hasFileName = !DIRECTORY_TEXT_PATTERN.test(text.trim());

  function submitPath(): void {
    if (hasFileName) {
      onSubmit(path);
    }
  }

  return (
    <>
      <TextField
        isMono
        label={t('download.pathLabel')}
        value={text}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={submitPath}
      />
      <RemoteBrowser
        hostId={hostId}
        directory={hasFileName ? getParentPath(path) : path}
        nameFilter={hasFileName ? getBaseName(path) : ''}
        onOpenDirectory={(directory) => setText(formatDirectory(directory))}
        onChooseFile={onSubmit}
      />
      <Button
        icon="download"
        label={t('download.action')}
        isDisabled={!hasFileName}
        onPress={submitPath}
      />
    </>
  );
}
