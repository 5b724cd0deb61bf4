import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, tone = 'success' }: AvatarProps): ReactElement {
  return <Badge content={getInitials(name)} tone={tone} shape="circle" />;
}
