import { Icon } from './Icon';
import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
}

/** One option of a list from which exactly one is chosen. */
export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          color={isSelected ? 'primary' : 'textTertiary'}
          size={20}
        />
      }
    />
  );
}
