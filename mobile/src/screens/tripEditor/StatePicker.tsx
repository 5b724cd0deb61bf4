import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHeader } from '../../components/BottomSheet';
import { Field, useInputBoxStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { SearchField } from '../../components/SearchField';
import { NoStateMatch } from '../../components/StateSheet';
import { Text } from '../../components/Text';
import { isStateCode, STATE_NAMES, type StateCode } from '../../domain/states';
import { listStatesWithPriority, matchesStateQuery } from '../../domain/stateSearch';
import { createStyleHook, radii, sizes, spacing, typography, useTheme } from '../../theme';

interface StateOption {
  state: StateCode;
  name: string;
}

export interface StatePickerProps {
  value: StateCode | null;
  /** Listed before the other states. */
  recentStates: readonly StateCode[];
  error?: string;
  onChange(state: StateCode): void;
}

export function StatePicker({
  value,
  recentStates,
  error,
  onChange,
}: StatePickerProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });
  // The library's ref type does not admit null.
  const dropdownRef = useRef<IDropdownRef>({ open() {}, close() {} });
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => listStatesWithPriority(recentStates).map(state => ({ state, name: STATE_NAMES[state] })),
    [recentStates],
  );

  function renderHeader(searchOptions: (text: string) => void): ReactElement {
    return (
      <>
        <SheetHeader
          title="State"
          onClose={() => {
            searchOptions('');
            dropdownRef.current.close();
          }}
        />
        <View style={styles.search}>
          <SearchField label="Search states" value={query} onChange={searchOptions} />
        </View>
      </>
    );
  }

  function renderOption({ state, name }: StateOption, isSelected = false): ReactElement {
    const color = isSelected ? tones.success.text : undefined;
    return (
      <View
        accessible
        role="radio"
        aria-checked={isSelected}
        aria-label={name}
        style={styles.option}>
        <Text variant="rowTitle" color={color} style={styles.optionName}>
          {name}
        </Text>
        {isSelected && <Icon icon={Check} color={color} />}
        {recentStates.includes(state) && <Icon icon={History} size={sizes.iconSmall} />}
        <Text variant="caption">{state}</Text>
      </View>
    );
  }

  return (
    <Field label="State" error={error}>
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        autoScroll={false}
        data={options}
        valueField="state"
        labelField="name"
        value={value}
        placeholder="Choose"
        onFocus={Keyboard.dismiss}
        onChange={(option: StateOption) => onChange(option.state)}
        search
        searchField="state"
        searchQuery={(text, state) => isStateCode(state) && matchesStateQuery(state, text)}
        onChangeText={setQuery}
        renderInputSearch={renderHeader}
        renderItem={renderOption}
        renderRightIcon={() => <Icon icon={ChevronDown} />}
        // The library's own touchable accepts no role, so its text is the accessible element.
        selectedTextProps={{
          role: 'button',
          'aria-label': `State: ${value ? STATE_NAMES[value] : 'Choose'}`,
          maxFontSizeMultiplier: 2,
          numberOfLines: 1,
        }}
        flatListProps={{
          role: 'radiogroup',
          accessibilityLabel: 'States',
          automaticallyAdjustKeyboardInsets: true,
          ListEmptyComponent: NoStateMatch,
          contentContainerStyle: [styles.list, { paddingBottom: insets.bottom + spacing.lg }],
        }}
        activeColor={colors.background}
        backgroundColor={colors.backdrop}
        style={[boxStyle, styles.box]}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
        containerStyle={[styles.sheet, { width, marginTop: insets.top }]}
      />
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  value: { ...typography.input, color: colors.textPrimary, paddingVertical: spacing.md + 1 },
  placeholder: { color: colors.textSecondary },
  sheet: {
    flex: 1,
    left: 0,
    maxHeight: '100%',
    backgroundColor: colors.background,
    borderWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  list: { gap: spacing.xs, paddingHorizontal: spacing.screen },
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  optionName: { flex: 1 },
}));
