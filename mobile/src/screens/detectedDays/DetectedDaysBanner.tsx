import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { sumDays } from '../../domain/dateRange';
import type { TripExtension } from '../../domain/stayConfirmation';
import type { Stay } from '../../domain/trip';
import { useDetectedStays } from '../../hooks/useDetectedStays';
import { useToday } from '../../hooks/useToday';
import type { LocalTrip } from '../../stores/localTrips';
import { createStyleHook, radii } from '../../theme';
import type { StackNavigation } from '../routes';
import { DismissStaysSheet } from './DismissStaysSheet';
import { ExtendTripSheet } from './ExtendTripSheet';
import { ReviewLink } from './ReviewLink';
import { getBannerText } from './stayText';
import { useConfirmationPlan } from './useConfirmationPlan';
import { useStayActions } from './useStayActions';

type OpenSheet =
  { type: 'dismiss'; stays: Stay[] } | { type: 'extend'; extension: TripExtension<LocalTrip> };

/** Offers the latest detected stay, and links to the others. Renders nothing when there is none. */
export function DetectedDaysBanner(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const styles = useStyles();
  const today = useToday();
  const { openEditor } = useStayActions();
  const stays = useDetectedStays();
  const latestStay = stays.at(0);
  const extension = useConfirmationPlan(useMemo(() => stays.slice(0, 1), [stays])).extensions.at(0);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {latestStay && (
        <View role="group" aria-label="Detected days" style={styles.container}>
          <Banner
            tone="info"
            icon={MapPin}
            {...getBannerText(latestStay, today)}
            action={{
              label: 'Add as trip',
              onPress: () =>
                extension ? setOpenSheet({ type: 'extend', extension }) : openEditor(latestStay),
            }}
            onDismiss={() => setOpenSheet({ type: 'dismiss', stays: [latestStay] })}
          />
          {stays.length > 1 && (
            <ReviewLink
              dayCount={sumDays(stays)}
              onPress={() => navigation.navigate('DetectedDays')}
            />
          )}
        </View>
      )}
      {openSheet?.type === 'dismiss' && (
        <DismissStaysSheet stays={openSheet.stays} onClose={closeSheet} />
      )}
      {openSheet?.type === 'extend' && (
        <ExtendTripSheet extension={openSheet.extension} onClose={closeSheet} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  container: { backgroundColor: tones.info.background, borderRadius: radii.banner },
}));
