import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fonts, sizes, useTheme } from '../../theme';

interface SwitchFormLinkProps {
  question: string;
  label: string;
  onPress(): void;
}

export function SwitchFormLink({ question, label, onPress }: SwitchFormLinkProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${question} ${label}`}
      onPress={onPress}
      style={styles.link}>
      <Text color={colors.textSecondary} align="center">
        {question}{' '}
        <Text color={tones.success.text} style={styles.label}>
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { fontFamily: fonts.bold },
});
