import type { ViewStyle } from 'react-native';
import type { CalendarDay } from '../../domain/calendarMonth';
import { STATUS_LABELS } from '../../domain/residencyStatus';
import { statusTones, type Theme, type Tone } from '../../theme';

/** How a date is drawn, and the word that the legend gives it. */
export interface DayMarker {
  label: string;
  tone: Tone;
  variant: 'filled' | 'outlined' | 'dashed';
}

export const DETECTED_MARKER: DayMarker = { label: 'Detected', tone: 'info', variant: 'filled' };
export const PLANNED_MARKER: DayMarker = { label: 'Planned', tone: 'neutral', variant: 'outlined' };
const GAP_MARKER: DayMarker = { label: 'Not logged', tone: 'neutral', variant: 'dashed' };

export function getDayMarker(day: CalendarDay): DayMarker | null {
  const variant = day.isPlanned ? 'outlined' : 'filled';
  if (day.states.length > 0) {
    const { status } = day.states[0];
    return { label: STATUS_LABELS[status], tone: statusTones[status], variant };
  }
  if (day.abroadPeriods.length > 0) {
    return { label: 'Abroad', tone: 'neutral', variant };
  }
  if (day.detectedStays.length > 0) {
    return DETECTED_MARKER;
  }
  return day.isInGap ? GAP_MARKER : null;
}

export function getMarkerStyle({ tone, variant }: DayMarker, { colors, tones }: Theme): ViewStyle {
  if (variant === 'filled') {
    // The neutral background is too close to the card's color to read as logged.
    const backgroundColor = tone === 'neutral' ? colors.border : tones[tone].background;
    return { backgroundColor, borderColor: backgroundColor };
  }
  return { borderColor: tones[tone].fill, borderStyle: variant === 'dashed' ? 'dashed' : 'solid' };
}
