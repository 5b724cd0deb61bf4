import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DEFAULT_THRESHOLD_DAYS } from '../../domain/settings';
import { formatCount } from '../../domain/text';
import { listCustomizedStates } from '../../domain/thresholdTable';
import { useRecords } from '../../hooks/useTraveler';
import type { StackNavigation } from '../routes';
import { HomeStateRow } from './HomeStateRow';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { WarningMarginSheet } from './WarningMarginSheet';

export function WarningsSection(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { warnMarginDays, thresholds } = useRecords();
  const [isMarginSheetOpen, setIsMarginSheetOpen] = useState(false);
  const customizedCount = listCustomizedStates(thresholds).length;

  return (
    <Section label="Warnings">
      <NotificationsOffBanner />
      <List>
        <ListRow
          icon={Bell}
          title="Warning margin"
          value={formatCount(warnMarginDays, 'day')}
          onPress={() => setIsMarginSheetOpen(true)}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="State thresholds"
          value={
            customizedCount > 0 ? `${customizedCount} changed` : `${DEFAULT_THRESHOLD_DAYS} days`
          }
          onPress={() => navigation.navigate('Thresholds')}
        />
        <HomeStateRow />
      </List>
      {isMarginSheetOpen && <WarningMarginSheet onClose={() => setIsMarginSheetOpen(false)} />}
    </Section>
  );
}
