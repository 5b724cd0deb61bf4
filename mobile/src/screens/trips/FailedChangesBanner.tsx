import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/text';
import type { StackNavigation } from '../routes';
import { useFailedChanges } from './useFailedChanges';

export function FailedChangesBanner(): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const changeCount = useFailedChanges().length;
  if (changeCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CloudAlert}
      message={`${formatCount(changeCount, 'change')} didn't sync.`}
      action={{
        label: 'Review',
        accessibilityLabel: 'Review failed changes',
        onPress: () => navigation.navigate('FailedChanges'),
      }}
    />
  );
}
