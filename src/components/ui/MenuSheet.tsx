import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { SheetControlProps } from './Sheet';
import { Sheet } from './Sheet';
import type { SheetTitleProps } from './SheetTitle';
import { SheetTitle } from './SheetTitle';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  /** `danger` marks a destructive item. */
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps extends SheetControlProps, SheetTitleProps {
  items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet. */
export function MenuSheet({ isOpen, onClose, items, ...titleProps }: MenuSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={titleProps.title}>
      <SheetTitle {...titleProps} />
      <ListGroup>
        {items.map(({ label, description, icon, tone = 'primary', onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleProps={{ color: tone === 'danger' ? 'danger' : 'text' }}
            subtitle={description}
            icon={icon}
            tone={tone}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
