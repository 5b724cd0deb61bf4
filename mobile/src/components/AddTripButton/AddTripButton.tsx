import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../Button';

export function AddTripButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Button label="Trip" accessibilityLabel="Add trip" icon={Plus} size="small" onPress={onPress} />
  );
}
