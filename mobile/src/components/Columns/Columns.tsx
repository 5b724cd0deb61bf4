import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

interface ColumnsProps {
  /** The narrowest usable column at the default text size. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Equal columns that become rows on a narrow screen or with large text. */
export function Columns({ minColumnWidth = 116, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
