import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { Card } from '../Card';

/** A card of rows with a divider between them. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a List, for virtualized lists, which render each row separately. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, isFirst ? styles.firstCell : styles.divider, isLast && styles.lastCell]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { padding: 0, gap: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
