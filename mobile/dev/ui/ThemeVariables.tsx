import type { ReactElement } from 'react';
import { fonts, shadows, useTheme } from '../../src/theme';

function declareVariables(prefix: string, tokens: object): string[] {
  return Object.entries(tokens).map(([name, value]) => `--${prefix}${name}: ${value};`);
}

/** Exposes the app's theme tokens to the preview's style sheets. */
export function ThemeVariables(): ReactElement {
  const { colors, tones } = useTheme();
  const declarations = [
    ...declareVariables('', colors),
    ...declareVariables('success-', tones.success),
    ...declareVariables('danger-', tones.danger),
    ...declareVariables('font-', fonts),
    ...declareVariables('shadow-', shadows),
  ];
  return <style>{`:root { ${declarations.join(' ')} }`}</style>;
}
