import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { ImportLayout } from './ImportLayout';

interface ProgressStepProps {
  title: string;
  fileName: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressStep({ title, fileName, progress }: ProgressStepProps): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <ImportLayout subtitle={fileName}>
      <Card
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}>
        <Text variant="heading">{title}</Text>
        <Text variant="display">{percentage}%</Text>
        <ProgressBar value={percentage} maximum={100} tone="success" size="large" />
        <Text variant="secondary">Keep Stayline open until this finishes.</Text>
      </Card>
    </ImportLayout>
  );
}
