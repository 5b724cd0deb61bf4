import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type Action, useAction } from '../../hooks/useAction';
import { createStyleHook, opacities, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TripRowContent, type TripRowContentProps } from './TripRowContent';
import { getTripAccessibilityLabel } from './tripRowText';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete trip' }];

interface SwipeableTripRowProps extends TripRowContentProps {
  /** Whether the Delete button is uncovered. */
  isOpen: boolean;
  onOpen(): void;
  onClose(): void;
  onPress(): void;
  onDelete: Action;
}

export function SwipeableTripRow({
  isOpen,
  onOpen,
  onClose,
  onPress,
  onDelete,
  ...contentProps
}: SwipeableTripRowProps): ReactElement {
  const { trip, today } = contentProps;
  const { onSolid } = useTheme().tones.danger;
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const deleteTrip = useAction(onDelete).runAction;

  // isOpen also turns false when another row opens, and when the list recycles this one.
  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.reset() : undefined;
  }, [isOpen]);

  const deleteButton = (
    <Touchable
      accessibilityLabel="Delete"
      aria-hidden={!isOpen}
      tabIndex={isOpen ? 0 : -1}
      onPress={() => deleteTrip()}
      style={styles.deleteButton}>
      <Icon icon={Trash} color={onSolid} />
      <Text variant="tag" color={onSolid}>
        Delete
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => deleteButton}
      onSwipeableWillOpen={onOpen}
      onSwipeableClose={onClose}
      childrenContainerStyle={styles.row}>
      {/* React Native's Pressable would also report a swipe as a press. */}
      <Pressable
        role="button"
        accessibilityLabel={getTripAccessibilityLabel(trip, today)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteTrip() : onPress()
        }
        onPress={onPress}
        style={({ pressed }) => pressed && styles.pressed}>
        <TripRowContent {...contentProps} />
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  row: { backgroundColor: colors.surface },
  pressed: { opacity: opacities.pressed },
  deleteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: tones.danger.solid,
    paddingHorizontal: spacing.screen,
  },
}));
