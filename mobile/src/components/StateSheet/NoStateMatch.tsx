import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../EmptyState';

export function NoStateMatch(): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No state matches"
      message="Try its name or its two-letter code."
    />
  );
}
