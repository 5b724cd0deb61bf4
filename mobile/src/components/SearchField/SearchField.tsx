import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { useInputBoxStyle } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from '../TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle({ hasError: false });
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.pill, paddingRight: spacing.xxs },
});
