import type { ReactNode } from 'react';
import { Children, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius } from '../../theme/tokens';

interface ListGroupProps {
  children: ReactNode;
}

interface ListGroupItemProps extends ListGroupProps {
  isFirst: boolean;
  isLast: boolean;
}

/** A card of rows with dividers. */
export function ListGroup({ children }: ListGroupProps) {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

/** One row's slice of that card, for use in a virtualized list. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  // The margin keeps every row's height equal, so a virtualized list leaves no fractional gaps.
  first: {
    marginTop: -1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
