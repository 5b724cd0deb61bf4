import { useState } from 'react';
import { splitIntoChunks } from '../../domain/collections';
import type { TripPurpose } from '../../domain/trip';
import {
  findImportFileError,
  type ImportAdditions,
  type ImportOptions,
  type ParsedImport,
  parseTripsCsvInChunks,
  SAVE_CHUNK_SIZE,
  UNREADABLE_FILE_MESSAGE,
  countAdditions,
  describeAdditions,
} from '../../domain/tripImport';
import { useRuntime } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useTraveler } from '../../hooks/useTraveler';
import type { PickedFile } from '../../platform/services';

const NO_ROWS_MESSAGE =
  'This file has column names but no trips under them. Add your trips, or choose another file.';

/** The user's answers to what the file leaves open. */
type ImportAnswers = Omit<ImportOptions, 'today'>;

interface ImportSource {
  fileName: string;
  text: string;
  answers: ImportAnswers;
  /** Applies only to a file with no purpose column. */
  purpose: TripPurpose;
}

interface ImportDraft extends ImportSource {
  parsed: ParsedImport;
  saveError?: string;
}

type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; fileName: string; progress: number }
  | { name: 'fileError'; fileName: string; message: string }
  | { name: 'review'; draft: ImportDraft }
  | { name: 'saving'; fileName: string; progress: number }
  | { name: 'done'; additions: ImportAdditions; errorCount: number };

interface ImportFlow {
  step: ImportStep;
  chooseFile(): Promise<void>;
  /** An undefined answer asks that question again. */
  updateAnswers(draft: ImportDraft, changes: ImportAnswers): Promise<void>;
  setPurpose(draft: ImportDraft, purpose: TripPurpose): void;
  saveAdditions(draft: ImportDraft, additions: ImportAdditions): Promise<void>;
}

export interface DraftProps {
  draft: ImportDraft;
  flow: ImportFlow;
}

function describeSaveError(savedAdditions: ImportAdditions): string {
  return countAdditions(savedAdditions) === 0
    ? 'Nothing was saved this time. Free up some space on this phone and try again.'
    : `Only ${describeAdditions(savedAdditions)} could be saved. Free up some space on this phone and import the rest. Nothing will be added twice.`;
}

export function useImportFlow(): ImportFlow {
  const { filePicker } = useRuntime().services;
  const { actions, alertNotifier } = useTraveler();
  const today = useToday();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  async function parseSource(source: ImportSource): Promise<void> {
    const { fileName, text, answers } = source;
    const parsed = await parseTripsCsvInChunks(text, { today, ...answers }, progress =>
      setStep({ name: 'reading', fileName, progress }),
    );
    const rowCount = parsed.trips.length + parsed.abroadPeriods.length + parsed.errors.length;
    if (parsed.fileError || (rowCount === 0 && !parsed.requiredOption)) {
      setStep({ name: 'fileError', fileName, message: parsed.fileError ?? NO_ROWS_MESSAGE });
    } else {
      setStep({ name: 'review', draft: { ...source, parsed } });
    }
  }

  async function readFile(file: PickedFile): Promise<void> {
    const { fileName } = file;
    const fileError = findImportFileError(file);
    const text = fileError ? null : await file.readText().catch(() => null);
    if (text === null) {
      setStep({ name: 'fileError', fileName, message: fileError ?? UNREADABLE_FILE_MESSAGE });
    } else {
      await parseSource({ fileName, text, answers: {}, purpose: 'personal' });
    }
  }

  async function saveAdditions(draft: ImportDraft, additions: ImportAdditions): Promise<void> {
    const savedAdditions: ImportAdditions = { tripsToAdd: [], abroadPeriodsToAdd: [] };

    function showProgress(): void {
      const progress = countAdditions(savedAdditions) / countAdditions(additions);
      setStep({ name: 'saving', fileName: draft.fileName, progress });
    }

    try {
      for (const trips of splitIntoChunks(additions.tripsToAdd, SAVE_CHUNK_SIZE)) {
        showProgress();
        savedAdditions.tripsToAdd.push(...(await actions.createTrips(trips)));
      }
      for (const periods of splitIntoChunks(additions.abroadPeriodsToAdd, SAVE_CHUNK_SIZE)) {
        showProgress();
        savedAdditions.abroadPeriodsToAdd.push(...(await actions.addAbroadPeriods(periods)));
      }
      setStep({ name: 'done', additions, errorCount: draft.parsed.errors.length });
    } catch {
      // The review plans again from the stored records, where the saved rows are now duplicates.
      setStep({
        name: 'review',
        draft: { ...draft, saveError: describeSaveError(savedAdditions) },
      });
    }
  }

  return {
    step,
    async chooseFile() {
      const file = await filePicker.pickFile();
      if (file) {
        await readFile(file);
      }
    },
    updateAnswers: (draft, changes) =>
      parseSource({ ...draft, answers: { ...draft.answers, ...changes } }),
    setPurpose: (draft, purpose) => setStep({ name: 'review', draft: { ...draft, purpose } }),
    saveAdditions: (draft, additions) =>
      alertNotifier.batchAlerts(() => saveAdditions(draft, additions)),
  };
}
