import { createStore, type StoreApi } from 'zustand/vanilla';
import { indexItems } from '../domain/collections';
import type { JsonStorage } from './jsonStorage';
import { buildLocalRecords, type LocalRecords } from './localRecords';
import type { Change, Operation } from './operations';
import {
  deleteOperations,
  readOperations,
  readServerRecords,
  writeOperations,
  writeServerUpdate,
} from './recordStorage';
import { mergeServerUpdate, type ServerRecords, type ServerUpdate } from './serverRecords';
import { createTaskQueue } from './taskQueue';

export interface RecordState {
  server: ServerRecords;
  operations: readonly Operation[];
  local: LocalRecords;
}

/** Each method changes memory only after its storage write has succeeded. */
export interface RecordWriter {
  appendOperations(changes: readonly Change[]): Promise<void>;
  replaceOperations(operations: readonly Operation[]): Promise<void>;
  removeOperations(operations: readonly Operation[]): Promise<void>;
  saveServerUpdate(update: ServerUpdate): Promise<void>;
}

export interface RecordStore extends Omit<StoreApi<RecordState>, 'setState'> {
  /**
   * Runs `task` after every earlier one, and then publishes the steps that succeeded. There is no
   * rollback, so a task orders its steps such that stopping after any of them loses nothing.
   */
  updateRecords(task: (writer: RecordWriter, state: RecordState) => Promise<void>): Promise<void>;
}

/** Rejects when storage cannot be read, so that empty state is never written over it. */
export async function loadRecordStore(storage: JsonStorage): Promise<RecordStore> {
  let server = await readServerRecords(storage);
  let operations = await readOperations(storage);
  let lastSequence = operations.at(-1)?.sequence ?? 0;

  const buildState = (): RecordState => ({
    server,
    operations,
    local: buildLocalRecords(server, operations),
  });
  const { setState, ...store } = createStore(buildState);
  const runExclusive = createTaskQueue();

  const writer: RecordWriter = {
    async appendOperations(changes) {
      const newOperations = changes.map((change, index) => ({
        ...change,
        sequence: lastSequence + index + 1,
      }));
      await writeOperations(storage, newOperations);
      // A failed write can leave some of its keys behind. Its retry must overwrite them.
      lastSequence += changes.length;
      operations = [...operations, ...newOperations];
    },
    async replaceOperations(replacements) {
      await writeOperations(storage, replacements);
      const replacementsBySequence = indexItems(replacements, ({ sequence }) => sequence);
      operations = operations.map(
        operation => replacementsBySequence.get(operation.sequence) ?? operation,
      );
    },
    async removeOperations(removedOperations) {
      await deleteOperations(storage, removedOperations);
      const removedSequences = new Set(removedOperations.map(({ sequence }) => sequence));
      operations = operations.filter(({ sequence }) => !removedSequences.has(sequence));
    },
    async saveServerUpdate(update) {
      await writeServerUpdate(storage, update);
      server = mergeServerUpdate(server, update);
    },
  };

  return {
    ...store,
    updateRecords: task =>
      runExclusive(async () => {
        const state = store.getState();
        try {
          await task(writer, state);
        } finally {
          if (server !== state.server || operations !== state.operations) {
            setState(buildState());
          }
        }
      }),
  };
}
