import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { describeDetectedIncrease } from '../../domain/progressText';
import type { DetectedIncrease } from '../../domain/stateProgress';
import { statusTones } from '../../theme';
import { InlineNote } from '../InlineNote';

export function DetectedIncreaseNote({ increase }: { increase: DetectedIncrease }): ReactElement {
  return (
    <InlineNote
      tone={statusTones[increase.status]}
      icon={MapPin}
      message={describeDetectedIncrease(increase)}
    />
  );
}
