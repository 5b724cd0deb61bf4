import { groupItems } from '../../src/domain/collections';
import type { RecordVersions, Version } from './recordVersions';

export interface RecordWrite {
  /** Absent for a new record, whose id the app generates. Its version identifies it. */
  key?: string;
  version?: Version;
  /** The versions that were on screen, which the user therefore replaces knowingly. */
  seenVersions?: Version[];
  /** The user gives up this device's unsynced changes to the record. */
  isDiscard?: boolean;
}

interface Save {
  deviceIndex: number;
  writes: RecordWrite[];
  /** Stays `unanswered` when the process is killed first. Such a save may or may not be stored. */
  outcome: 'unanswered' | 'confirmed' | 'rejected';
}

interface Commit {
  deviceIndex: number;
  key: string;
  previousVersion: Version;
  version: Version;
  /** The number of saves that had started before this commit. */
  saveCount: number;
}

type LoggedWrite = RecordWrite & Omit<Save, 'writes'> & { key: string; saveIndex: number };

/** Compares what users did with what the server committed. It reads no queue and no revision. */
export class Oracle {
  private readonly saves: Save[] = [];
  private readonly commits: Commit[] = [];
  private readonly keysByVersion = new Map<Version, string>();

  constructor(private serverVersions: RecordVersions) {}

  recordSave(deviceIndex: number, writes: RecordWrite[], result: Promise<unknown>) {
    const save: Save = { deviceIndex, writes, outcome: 'unanswered' };
    this.saves.push(save);
    result.then(
      () => (save.outcome = 'confirmed'),
      () => (save.outcome = 'rejected'),
    );
  }

  recordSignOut(deviceIndex: number) {
    const writes = this.saves
      .filter(save => save.deviceIndex === deviceIndex)
      .flatMap(save => save.writes.filter(write => !write.isDiscard))
      .map(write => ({ ...write, isDiscard: true }));
    this.saves.push({ deviceIndex, writes, outcome: 'confirmed' });
  }

  /** Learns the generated ids of new records. */
  recordKeys(versions: RecordVersions) {
    versions.forEach((version, key) => this.keysByVersion.set(version, key));
  }

  /** Attributes each difference from the previous `versions` to a request of `deviceIndex`. */
  recordServerVersions(deviceIndex: number, versions: RecordVersions) {
    const saveCount = this.saves.length;
    for (const key of new Set([...this.serverVersions.keys(), ...versions.keys()])) {
      const previousVersion = this.serverVersions.get(key);
      const version = versions.get(key);
      if (version !== previousVersion) {
        this.commits.push({ deviceIndex, key, previousVersion, version, saveCount });
        this.keysByVersion.set(version, key);
      }
    }
    this.serverVersions = versions;
  }

  /** `failedVersions[deviceIndex]` holds what that device shows as failed or in conflict. */
  findViolations(failedVersions: RecordVersions[]) {
    const writes = this.listWrites().filter(write => write.outcome !== 'rejected');
    const isResolved = (write: LoggedWrite) =>
      write.isDiscard ||
      this.wasStored(write) ||
      (failedVersions[write.deviceIndex].has(write.key) &&
        failedVersions[write.deviceIndex].get(write.key) === write.version);
    return [
      ...this.commits.flatMap(commit => findCommitViolations(commit, writes)),
      ...findLostWrites(writes, isResolved),
      ...this.findPartialImports(),
    ];
  }

  private listWrites(): LoggedWrite[] {
    return this.saves.flatMap(({ writes, ...save }, saveIndex) =>
      writes.map(write => ({
        ...write,
        ...save,
        saveIndex,
        key: write.key ?? this.keysByVersion.get(write.version) ?? `unseen:${write.version}`,
      })),
    );
  }

  private findPartialImports() {
    return this.saves
      .filter(({ writes }) => writes.every(write => !write.key && !write.isDiscard))
      .filter(({ writes }) => {
        const savedCount = writes.filter(({ version }) => this.keysByVersion.has(version)).length;
        return savedCount > 0 && savedCount < writes.length;
      })
      .map(save => ({ violation: 'partial import', save }));
  }

  /** True if the server held the version after the save, and after its device's other commits. */
  private wasStored({ key, version, deviceIndex, saveIndex }: LoggedWrite) {
    const commits = this.commits.filter(
      commit => commit.key === key && commit.saveCount > saveIndex,
    );
    const lastOwnIndex = commits.findLastIndex(commit => commit.deviceIndex === deviceIndex);
    return (
      this.serverVersions.get(key) === version ||
      commits.slice(lastOwnIndex + 1).some(commit => commit.previousVersion === version)
    );
  }
}

/** Only trips detect conflicts. For every other record the last write wins. */
function findCommitViolations(commit: Commit, allWrites: LoggedWrite[]) {
  const { deviceIndex, key, previousVersion, version, saveCount } = commit;
  const writes = allWrites
    .filter(write => write.deviceIndex === deviceIndex && write.key === key)
    .filter(write => write.saveIndex < saveCount && !write.isDiscard);
  const sourceIndex = writes.findLastIndex(write => write.version === version);
  if (sourceIndex < 0) {
    return [{ violation: 'commit of a rejected or unrequested save', commit }];
  }
  const knownVersions = writes
    .slice(0, sourceIndex + 1)
    .flatMap(write => [write.version, ...(write.seenVersions ?? [undefined])]);
  return key.startsWith('trip:') && !knownVersions.includes(previousVersion)
    ? [{ violation: 'overwrite of a version that the user never saw', commit }]
    : [];
}

/** A device's last confirmed write to a record replaces its earlier ones, and must be resolved. */
function findLostWrites(allWrites: LoggedWrite[], isResolved: (write: LoggedWrite) => boolean) {
  const groups = groupItems(allWrites, ({ deviceIndex, key }) => `${deviceIndex}:${key}`);
  return [...groups.values()].flatMap(writes => {
    const index = writes.findLastIndex(write => write.outcome === 'confirmed');
    return index < 0 || writes.slice(index).some(isResolved)
      ? []
      : [{ violation: 'loss of a confirmed save', write: writes[index] }];
  });
}
