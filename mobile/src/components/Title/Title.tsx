import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { Text } from '../Text';

interface TitleProps {
  text: string;
  variant?: 'headline' | 'title' | 'figure';
  numberOfLines?: number;
}

/** A heading that ends in the accent dot. */
export function Title({ text, variant = 'title', numberOfLines }: TitleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text role="heading" aria-label={text} variant={variant} numberOfLines={numberOfLines}>
      {text.replace(/\.$/, '')}
      <Text variant={variant} color={colors.primary}>
        .
      </Text>
    </Text>
  );
}
