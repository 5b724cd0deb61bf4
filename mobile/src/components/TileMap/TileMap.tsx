import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ResidencyStatus, STATUS_LABELS } from '../../domain/residencyStatus';
import { isStateCode, STATE_NAMES, type StateCode } from '../../domain/states';
import { fonts, radii, spacing, statusTones, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TILE_GAP = 3;
const TILE_ROWS = [
  '-- -- -- -- -- -- -- -- -- -- ME',
  '-- -- -- -- -- WI -- -- -- VT NH',
  'WA ID MT ND MN IL MI -- NY MA --',
  'OR NV WY SD IA IN OH PA NJ CT RI',
  'CA UT CO NE MO KY WV VA MD DE --',
  '-- AZ NM KS AR TN NC SC DC -- --',
  '-- -- -- OK LA MS AL GA -- -- --',
  'HI AK -- TX -- -- -- -- FL -- --',
].map(row => row.split(' '));

interface TileMapProps {
  statuses?: ReadonlyMap<StateCode, ResidencyStatus>;
  /** The color of a state that has no status. The default suits a card. */
  emptyTileColor?: string;
  /** Makes each state that has a status a button. Without it the map is decorative. */
  onPressState?(state: StateCode): void;
}

export function TileMap({ statuses, emptyTileColor, onPressState }: TileMapProps): ReactElement {
  const { colors, tones } = useTheme();

  function renderTile(state: StateCode): ReactElement {
    const status = statuses?.get(state);
    const tone = status && tones[statusTones[status]];
    const style = [
      styles.tile,
      { backgroundColor: tone?.solid ?? emptyTileColor ?? colors.surfaceMuted },
    ];
    const label = (
      <Text
        variant="micro"
        color={tone?.onSolid}
        allowFontScaling={false}
        style={status ? styles.activeLabel : styles.label}>
        {state}
      </Text>
    );
    return status && onPressState ? (
      <Touchable
        accessibilityLabel={`Map: ${STATE_NAMES[state]}, ${STATUS_LABELS[status]}`}
        hitSlop={spacing.sm}
        onPress={() => onPressState(state)}
        style={style}>
        {label}
      </Touchable>
    ) : (
      <View aria-hidden style={style}>
        {label}
      </View>
    );
  }

  return (
    <View style={styles.map}>
      {TILE_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((cell, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {isStateCode(cell) && renderTile(cell)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1, aspectRatio: 1 },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  label: { fontFamily: fonts.medium },
  activeLabel: { fontFamily: fonts.bold },
});
