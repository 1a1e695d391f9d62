import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../ui/Button';
import type { ListRowProps } from '../ui/ListRow';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';

interface OptionsRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'value'> {
  title: string;
  description: string;
  /** The first error among the fields inside, repeated on the row because they are hidden. */
  errorMessage?: string;
  children: ReactNode;
}

/** A row of the host editor that opens more of its fields in a sheet. */
export function OptionsRow({
  title,
  description,
  errorMessage,
  children,
  ...rowProps
}: OptionsRowProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={errorMessage}
        subtitleProps={{ color: 'danger' }}
        hasChevron
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} label={title}>
        <SheetTitle title={title} subtitle={description} />
        {children}
        <Button label={t('done')} onPress={sheet.onClose} />
      </Sheet>
    </>
  );
}
