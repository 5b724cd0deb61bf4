import { usePreventRemove } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useShowToast } from '../../hooks/useToast';
import { DoneStep } from './DoneStep';
import { ImportLayout } from './ImportLayout';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactElement {
  const showToast = useShowToast();
  const flow = useImportFlow();
  const { step, chooseFile } = flow;

  useAnnouncement(step.name === 'fileError' ? step.message : undefined);
  // A write that failed after the screen had closed would go unreported.
  usePreventRemove(step.name === 'saving', () =>
    showToast({ message: 'Still saving your trips. This takes a moment.', isError: true }),
  );

  switch (step.name) {
    case 'start':
      return <StartStep onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <ProgressStep title="Reading your file" fileName={step.fileName} progress={step.progress} />
      );
    case 'fileError':
      return (
        <ImportLayout subtitle={step.fileName}>
          <EmptyState
            icon={FileX}
            tone="danger"
            title="Can't import this file"
            message={step.message}
            action={{ label: 'Choose another file', onPress: chooseFile }}
          />
        </ImportLayout>
      );
    case 'review':
      return <ReviewStep draft={step.draft} flow={flow} />;
    case 'saving':
      return (
        <ProgressStep title="Saving your trips" fileName={step.fileName} progress={step.progress} />
      );
    case 'done':
      return (
        <DoneStep
          additions={step.additions}
          errorCount={step.errorCount}
          onChooseFile={chooseFile}
        />
      );
  }
}
