import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStateRule } from '../../domain/stateRules';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { createStyleHook, spacing } from '../../theme';
import { Card } from '../Card';
import { Text } from '../Text';

export function StateRuleCard({ state }: { state: StateCode }): ReactElement {
  const styles = useStyles();
  const { text, citation } = getStateRule(state);
  return (
    <Card>
      <Text role="heading" variant="heading">
        Residency rule in {STATE_NAMES[state]}
      </Text>
      <View style={styles.rule}>
        <Text>{text}</Text>
        {citation !== undefined && <Text variant="caption">{citation}</Text>}
      </View>
      <View style={styles.note}>
        <Text variant="secondary">
          Days are only part of the picture. Domicile or keeping a home can make someone a resident
          at any count, and work can be taxed from the first day. No lawyer has checked this
          summary, and it is not tax advice.
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  rule: { gap: spacing.xs },
  note: { borderTopColor: colors.border, borderTopWidth: 1, paddingTop: spacing.md },
}));
