import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface SuccessScreenProps {
  title: string;
  heading: string;
  message: string;
  onDone(): void;
}

/** Replaces a form after it has succeeded. */
export function SuccessScreen({
  title,
  heading,
  message,
  onDone,
}: SuccessScreenProps): ReactElement {
  useAnnouncement(heading);
  return (
    <Screen title={title} onBack={onDone}>
      <EmptyState
        icon={CircleCheck}
        title={heading}
        message={message}
        action={{ label: 'Done', onPress: onDone }}
      />
    </Screen>
  );
}
