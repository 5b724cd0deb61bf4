import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../Touchable';
import { TripRowContent, type TripRowContentProps } from './TripRowContent';
import { getTripAccessibilityLabel } from './tripRowText';

interface TripRowProps extends TripRowContentProps {
  onPress?(): void;
}

export function TripRow({ onPress, ...contentProps }: TripRowProps): ReactElement {
  const label = getTripAccessibilityLabel(contentProps.trip, contentProps.today);
  const content = <TripRowContent {...contentProps} />;
  return onPress ? (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}
