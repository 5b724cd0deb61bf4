import { createStore, type StoreApi } from 'zustand/vanilla';
import { indexItems } from '../domain/collections';
import type { JsonStorage } from './jsonStorage';
import { buildLocalRecords, type RecordState } from './localRecords';
import { omitOperations, type Operation, type QueueEdit } from './operations';
import { loadOperationStorage } from './operationStorage';
import { readServerRecords, writeServerUpdate } from './recordStorage';
import { mergeServerUpdate, type ServerUpdate } from './serverRecords';
import { createTaskQueue } from './taskQueue';

export type { RecordState };

/** Each method changes memory only after its storage write has succeeded. */
export interface RecordWriter {
  /** The only method whose write is atomic. */
  commitEdit(edit: Required<QueueEdit>): Promise<void>;
  replaceOperations(operations: readonly Operation[]): Promise<void>;
  removeOperations(operations: readonly Operation[]): Promise<void>;
  saveServerUpdate(update: ServerUpdate): Promise<void>;
  /** A failed `saveServerUpdate` can leave storage ahead of memory. This reads it again. */
  reloadAfterFailedUpdate(): Promise<void>;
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
  const operationStorage = await loadOperationStorage(storage);
  let operations = await operationStorage.readOperations();
  let server = await readServerRecords(storage);
  let hasFailedUpdate = false;

  const buildState = (previous?: RecordState): RecordState => ({
    server,
    operations,
    local: buildLocalRecords(server, operations, previous),
  });
  const { setState, ...store } = createStore(() => buildState());
  const runExclusive = createTaskQueue();

  const writer: RecordWriter = {
    async commitEdit(edit) {
      const newOperations = await operationStorage.commitEdit(edit);
      operations = [...omitOperations(operations, edit.obsoleteOperations), ...newOperations];
    },
    async replaceOperations(replacements) {
      await operationStorage.writeOperations(replacements);
      const replacementsBySequence = indexItems(replacements, ({ sequence }) => sequence);
      operations = operations.map(
        operation => replacementsBySequence.get(operation.sequence) ?? operation,
      );
    },
    async removeOperations(removedOperations) {
      await operationStorage.deleteOperations(removedOperations);
      operations = omitOperations(operations, removedOperations);
    },
    async saveServerUpdate(update) {
      try {
        await writeServerUpdate(storage, update);
      } catch (error) {
        hasFailedUpdate = true;
        throw error;
      }
      server = mergeServerUpdate(server, update);
    },
    async reloadAfterFailedUpdate() {
      if (hasFailedUpdate) {
        server = await readServerRecords(storage);
        hasFailedUpdate = false;
      }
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
            setState(buildState(state));
          }
        }
      }),
  };
}
