import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { TileMap } from '../../components/TileMap';
import { Title } from '../../components/Title';
import type { ResidencyStatus } from '../../domain/residencyStatus';
import type { StateCode } from '../../domain/states';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useAuthState } from '../../hooks/useRuntime';
import { spacing, useTheme } from '../../theme';
import type { StackScreenProps } from '../routes';
import { useWelcomeNotice } from './useWelcomeNotice';

const LOGO_SIZE = 36;
const ILLUSTRATION_STATUSES = new Map<StateCode, ResidencyStatus>([
  ['WA', 'safe'],
  ['CA', 'safe'],
  ['CO', 'safe'],
  ['TX', 'safe'],
  ['IL', 'safe'],
  ['FL', 'safe'],
  ['NY', 'approaching'],
  ['MA', 'reached'],
]);

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isCompact = useIsCompact();
  const notice = useWelcomeNotice();
  const isMapVisible = !isCompact || !notice;
  const authState = useAuthState();
  const email = authState.status === 'signedOut' ? authState.email : undefined;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Title text="Stayline" variant="figure" />
        </View>
        {notice && <Banner {...notice} />}
        <View style={[styles.introduction, isCompact && styles.textFirst]}>
          {isMapVisible && (
            <TileMap statuses={ILLUSTRATION_STATUSES} emptyTileColor={colors.surface} />
          )}
          <View style={styles.text}>
            <Title
              text={'Know your days\nin every state'}
              variant={isCompact ? 'title' : 'headline'}
            />
            <Text color={colors.textSecondary}>
              Log trips, get a warning before you reach a residency threshold, and share the record
              with your tax professional.
            </Text>
          </View>
        </View>
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label="Create account"
          variant={email ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <Button
          label="Sign in"
          variant={email ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SignIn', { email })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.screen },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl },
  textFirst: { flexDirection: 'column-reverse', gap: 0 },
  text: { gap: spacing.md },
  buttons: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
