import { type RefCallback, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { FormState } from 'react-hook-form';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TripFormValues } from '../../domain/tripForm';

/** In display order. */
const FIELD_GROUPS = [
  { name: 'location', fieldNames: ['state', 'city'] },
  { name: 'dates', fieldNames: ['startDate', 'endDate'] },
  { name: 'income', fieldNames: ['income'] },
  { name: 'notes', fieldNames: ['notes'] },
] as const;

type GroupName = (typeof FIELD_GROUPS)[number]['name'];

interface ErrorScrollRefs {
  /** For the only child of the ScrollView. */
  contentRef: RefObject<View | null>;
  registerGroup(name: GroupName): RefCallback<View>;
}

/** Scrolls to the first invalid field after each submit. */
export function useScrollToError(
  scrollViewRef: RefObject<ScrollView | null>,
  { errors, submitCount }: FormState<TripFormValues>,
): ErrorScrollRefs {
  const isMotionReduced = useReducedMotion();
  const contentRef = useRef<View>(null);
  const groupViewsRef = useRef<Partial<Record<GroupName, View | null>>>({});

  const scrollToError = useEffectEvent(() => {
    const group = FIELD_GROUPS.find(({ fieldNames }) => fieldNames.some(name => errors[name]));
    if (group && contentRef.current) {
      Keyboard.dismiss();
      groupViewsRef.current[group.name]?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced }),
      );
    }
  });
  useEffect(() => scrollToError(), [submitCount]);

  return {
    contentRef,
    registerGroup: name => view => {
      groupViewsRef.current[name] = view;
    },
  };
}
