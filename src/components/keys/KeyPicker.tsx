import { useTranslation } from 'react-i18next';
import { useSshKeys } from '../../hooks/useCredentials';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListGroup } from '../ui/ListGroup';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { AddKeyRows } from './AddKeyRows';
import { KeyImportSheet } from './KeyImportSheet';
import { getKeyRowProps } from './keyLabels';
import { PublicKeyActions } from './PublicKeyActions';

interface KeyPickerProps extends SheetControlProps {
  selectedKeyId: string;
  onSelect: (keyId: string) => void;
}

export function KeyPicker({ isOpen, onClose, selectedKeyId, onSelect }: KeyPickerProps) {
  const { t } = useTranslation(['keys', 'common']);
  const keys = useSshKeys();
  const selectedKey = keys.find((key) => key.id === selectedKeyId);
  const importSheet = useDisclosure();

  return (
    <>
      <Sheet isOpen={isOpen && !importSheet.isOpen} onClose={onClose} label={t('pickerTitle')}>
        <SheetTitle title={t('pickerTitle')} subtitle={t('pickerDescription')} />
        {keys.length > 0 && (
          <ListGroup>
            {keys.map((key) => (
              <ChoiceRow
                key={key.id}
                {...getKeyRowProps(key)}
                isSelected={key === selectedKey}
                onPress={() => onSelect(key.id)}
              />
            ))}
          </ListGroup>
        )}
        {selectedKey && <PublicKeyActions publicKeyLine={selectedKey.publicKeyLine} />}
        <AddKeyRows onGenerated={onSelect} onImportPress={importSheet.onOpen} />
        {selectedKey && <Button label={t('common:done')} onPress={onClose} />}
      </Sheet>
      <KeyImportSheet {...importSheet} onImported={onSelect} />
    </>
  );
}
