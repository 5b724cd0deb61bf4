import Check from 'lucide-react-native/icons/check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { type ResidencyStatus, STATUS_LABELS } from '../../domain/residencyStatus';
import { statusTones } from '../../theme';
import { Tag } from '../Tag';

const STATUS_ICONS = { safe: Check, approaching: TriangleAlert, reached: OctagonAlert };

interface StatusTagProps {
  status: ResidencyStatus;
  stateCount?: number;
}

export function StatusTag({ status, stateCount }: StatusTagProps): ReactElement {
  const label =
    stateCount === undefined ? STATUS_LABELS[status] : `${stateCount} ${STATUS_LABELS[status]}`;
  return <Tag label={label} tone={statusTones[status]} icon={STATUS_ICONS[status]} />;
}
