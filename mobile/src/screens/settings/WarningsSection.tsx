import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DEFAULT_THRESHOLD_DAYS } from '../../domain/settings';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { listCustomizedStates } from '../../domain/thresholdTable';
import { useRecords } from '../../hooks/useTraveler';
import type { StackNavigation } from '../routes';
import { HomeStateSheet } from './HomeStateSheet';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { WarningMarginSheet } from './WarningMarginSheet';

export function WarningsSection(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { warnMarginDays, thresholds, homeState } = useRecords();
  const [openSheet, setOpenSheet] = useState<'margin' | 'homeState' | null>(null);
  const customizedCount = listCustomizedStates(thresholds).length;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section label="Warnings">
      <NotificationsOffBanner />
      <List>
        <ListRow
          icon={Bell}
          title="Warning margin"
          value={formatCount(warnMarginDays, 'day')}
          onPress={() => setOpenSheet('margin')}
        />
        <ListRow
          icon={SlidersHorizontal}
          title="State thresholds"
          value={
            customizedCount > 0 ? `${customizedCount} changed` : `${DEFAULT_THRESHOLD_DAYS} days`
          }
          onPress={() => navigation.navigate('Thresholds')}
        />
        <ListRow
          icon={House}
          title="Home state"
          value={homeState ? STATE_NAMES[homeState] : 'Not set'}
          onPress={() => setOpenSheet('homeState')}
        />
      </List>
      {openSheet === 'margin' && <WarningMarginSheet onClose={closeSheet} />}
      {openSheet === 'homeState' && <HomeStateSheet onClose={closeSheet} />}
    </Section>
  );
}
