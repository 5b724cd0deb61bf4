import { createUnreachableError } from '../../src/api/apiError';
import { hasSyncFailure, type LocalTrip } from '../../src/stores/localTrips';
import { getRecordKeys, isTripOperation } from '../../src/stores/operations';
import { ignoreError } from '../../src/stores/taskQueue';
import { FakePhone } from '../fakePhone';
import type { InMemoryServer } from '../inMemoryApi/inMemoryServer';
import { CREDENTIALS } from '../testDevice';
import type { Oracle, RecordWrite } from './oracle';
import { getTripKey, indexServerVersions, indexVersions } from './recordVersions';
import { SteppedProcess } from './steppedProcess';

/** What the screens hold in memory, and lose in a restart. */
interface ScreenState {
  tripInEditor?: LocalTrip;
  tripInUndoToast?: LocalTrip;
  isSigningOut?: boolean;
}

export class SimulatedDevice {
  readonly phone = new FakePhone();
  process: SteppedProcess;
  screen: ScreenState = {};
  /** True before the first sign-in, and after a revocation or a chosen sign-out. */
  isSignOutExpected = true;

  constructor(
    readonly index: number,
    readonly server: InMemoryServer,
    readonly oracle: Oracle,
  ) {
    this.process = this.startProcess();
  }

  get auth() {
    return this.process.runtime.auth;
  }

  /** Absent while the device shows no traveler screen. */
  get traveler() {
    return this.screen.isSigningOut ? undefined : this.auth.getSession()?.traveler;
  }

  get recordState() {
    if (!this.traveler) {
      throw new Error(`Device ${this.index} has status ${this.auth.store.getState().status}`);
    }
    return this.traveler.recordStore.getState();
  }

  restartApp() {
    this.screen = {};
    this.process = this.startProcess();
  }

  /** Does what the sign-in screen or the storage error screen asks for. */
  reopenSession() {
    if (this.auth.store.getState().status !== 'signedOut') {
      this.auth.restoreSession();
    } else if (this.isSignOutExpected) {
      this.auth.signIn(CREDENTIALS).catch(ignoreError);
    } else {
      throw new Error(`Device ${this.index} signed out although its session was not revoked`);
    }
  }

  recordSave(writes: RecordWrite[], result: Promise<unknown>) {
    this.oracle.recordSave(this.index, writes, result);
  }

  /** Returns the versions that the screens show as failed or in conflict. */
  indexFailedVersions() {
    const { local, operations } = this.recordState;
    const versions = indexVersions(local);
    const failedKeys = [
      ...local.trips.filter(hasSyncFailure).map(getTripKey),
      ...operations
        .filter(operation => operation.failure && !isTripOperation(operation))
        .flatMap(getRecordKeys),
    ];
    return new Map(failedKeys.map(key => [key, versions.get(key)]));
  }

  private startProcess() {
    return new SteppedProcess(this.phone, this.server, handleCall => {
      if (!this.phone.isOnline) {
        throw createUnreachableError();
      }
      const response = handleCall();
      const versions = indexServerVersions(this.server.findAccount(CREDENTIALS.email));
      this.oracle.recordServerVersions(this.index, versions);
      return response;
    });
  }
}
