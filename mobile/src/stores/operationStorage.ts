// A write of several keys can stop partway. So an edit of the queue takes effect only when the
// single commit key is written, and a save that failed is never sent after a restart.

import type { JsonStorage } from './jsonStorage';
import type { Operation, QueueEdit } from './operations';
import { ignoreError } from './taskQueue';

const OPERATION_PREFIX = 'operation:';
const COMMIT_KEY = 'queueCommit';

interface QueueCommit {
  /** A stored operation with a higher sequence is uncommitted, and a later edit overwrites it. */
  lastSequence: number;
  /** Operations that have left the queue, although their keys may still exist. */
  obsoleteSequences: number[];
}

const INITIAL_COMMIT: QueueCommit = { lastSequence: 0, obsoleteSequences: [] };

interface OperationStorage {
  readOperations(): Promise<Operation[]>;
  /** Stores all of `edit` or none of it, and resolves to the appended operations. */
  commitEdit(edit: Required<QueueEdit>): Promise<Operation[]>;
  writeOperations(operations: readonly Operation[]): Promise<void>;
  deleteOperations(operations: readonly Operation[]): Promise<void>;
}

function listSequences(operations: readonly Operation[]): number[] {
  return operations.map(({ sequence }) => sequence);
}

export async function loadOperationStorage(storage: JsonStorage): Promise<OperationStorage> {
  let commit = (await storage.readItem<QueueCommit>(COMMIT_KEY)) ?? INITIAL_COMMIT;

  function writeOperations(operations: readonly Operation[]): Promise<void> {
    return storage.writeItems(
      operations.map(operation => [OPERATION_PREFIX + operation.sequence, operation]),
    );
  }

  function deleteKeys(sequences: readonly number[]): Promise<void> {
    return storage.removeItems(sequences.map(sequence => OPERATION_PREFIX + sequence));
  }

  async function deleteObsoleteKeys(): Promise<void> {
    await deleteKeys(commit.obsoleteSequences);
    commit = { ...commit, obsoleteSequences: [] };
  }

  return {
    async readOperations() {
      const obsoleteSequences = new Set(commit.obsoleteSequences);
      return (await storage.readItems<Operation>(OPERATION_PREFIX))
        .filter(({ sequence }) => sequence <= commit.lastSequence)
        .filter(({ sequence }) => !obsoleteSequences.has(sequence))
        .sort((first, second) => first.sequence - second.sequence);
    },
    async commitEdit({ changes, obsoleteOperations }) {
      const newOperations = changes.map((change, index) => ({
        ...change,
        sequence: commit.lastSequence + index + 1,
      }));
      const newCommit = {
        lastSequence: commit.lastSequence + changes.length,
        obsoleteSequences: [...commit.obsoleteSequences, ...listSequences(obsoleteOperations)],
      };
      await writeOperations(newOperations);
      await storage.writeItems([[COMMIT_KEY, newCommit]]);
      commit = newCommit;
      await deleteObsoleteKeys().catch(ignoreError);
      return newOperations;
    },
    writeOperations,
    deleteOperations: operations => deleteKeys(listSequences(operations)),
  };
}

/** Empties the queue in one step. */
export function deleteQueueCommit(storage: JsonStorage): Promise<void> {
  return storage.removeItems([COMMIT_KEY]);
}
