import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../components/List';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useRecords } from '../../hooks/useTraveler';
import { spacing } from '../../theme';
import { HomeStateRow } from '../settings/HomeStateRow';

/** Renders nothing when a home state was set before it mounted. */
export function HomeStatePrompt(): ReactElement | null {
  const [initialHomeState] = useState(useRecords().homeState);
  if (initialHomeState !== null) {
    return null;
  }
  return (
    <Section label="Where do you live?">
      <List>
        <HomeStateRow />
      </List>
      <Text variant="secondary" style={styles.hint}>
        Optional. Your home state's threshold shows as a milestone.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.xs },
});
