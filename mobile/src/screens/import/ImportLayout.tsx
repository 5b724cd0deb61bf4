import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Screen } from '../../components/Screen';

type ImportLayoutProps = Omit<ComponentProps<typeof Screen>, 'title' | 'onBack'>;

export function ImportLayout(screenProps: ImportLayoutProps): ReactElement {
  const navigation = useNavigation();
  return <Screen title="Import trips" onBack={navigation.goBack} {...screenProps} />;
}
