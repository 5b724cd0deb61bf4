import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { LaunchLayout } from './LaunchLayout';

const LOGO_SIZE = 96;

export function SplashScreen(): ReactElement {
  return (
    <LaunchLayout>
      <View accessible role="progressbar" aria-label="Opening Stayline" style={styles.logo}>
        <Logo size={LOGO_SIZE} />
      </View>
    </LaunchLayout>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center' },
});
