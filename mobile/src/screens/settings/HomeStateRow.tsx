import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { STATE_NAMES } from '../../domain/states';
import { useRecords } from '../../hooks/useTraveler';
import { HomeStateSheet } from './HomeStateSheet';

export function HomeStateRow(): ReactElement {
  const { homeState } = useRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={House}
        title="Home state"
        value={homeState ? STATE_NAMES[homeState] : 'Not set'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HomeStateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
