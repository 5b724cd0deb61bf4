import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { List } from '../List';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 30;

/** Renders `rows` a page at a time, since a list inside a ScrollView cannot be virtualized. */
export function ExpandableList({ rows }: { rows: readonly ReactElement[] }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenRowCount = rows.length - rowCount;
  return (
    <List>
      {rows.slice(0, rowCount)}
      {hiddenRowCount > 0 && (
        <Button
          label={`Show more (${hiddenRowCount} left)`}
          variant="link"
          size="small"
          style={styles.button}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </List>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.xs },
});
