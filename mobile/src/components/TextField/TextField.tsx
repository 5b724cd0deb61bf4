import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import { Field, type FieldProps, useInputBoxStyle } from '../Field';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';

export interface TextFieldProps
  extends Pick<FieldProps, 'label' | 'error' | 'hint'>, Omit<TextInputProps, 'onFocus'> {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  secureTextEntry = false,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isFocused });

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[boxStyle, secureTextEntry && styles.boxWithButton]}>
        {prefix !== undefined && (
          <Text variant="input" color={colors.textSecondary}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS leaves a multiline input under the keyboard if the input itself can scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix !== undefined && <Text variant="caption">{suffix}</Text>}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            color={colors.textSecondary}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithButton: { paddingRight: spacing.xxs },
  multiline: { minHeight: sizes.input + spacing.xl, textAlignVertical: 'top' },
});
