import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildTrip } from '../builders';
import { InMemoryServer } from '../inMemoryApi/inMemoryServer';
import { CREDENTIALS } from '../testDevice';
import { DEVICE_COUNT, type SimulationEvent } from './events';
import { FAULTS } from './faults';
import { Oracle } from './oracle';
import { indexServerVersions, indexVersions } from './recordVersions';
import { SimulatedDevice } from './simulatedDevice';
import { discardOperation, USER_ACTIONS } from './userActions';

// Devices choose among few records, so that they often write the same one.
const MAX_CANDIDATE_COUNT = 3;

/** Three devices of one traveler. It needs Jest's fake timers. */
export class Simulation {
  private readonly server = new InMemoryServer();
  private readonly oracle: Oracle;
  private readonly devices: SimulatedDevice[];
  private uniqueNumber = DEFAULT_SETTINGS.warnMarginDays;

  constructor() {
    this.server.signUp({ ...CREDENTIALS, displayName: 'Casey Nguyen', role: 'traveler' });
    this.account.trips.createTrips([buildTrip({ notes: 'initial' })]);
    this.oracle = new Oracle(this.serverVersions);
    this.devices = Array.from(
      { length: DEVICE_COUNT },
      (_, index) => new SimulatedDevice(index, this.server, this.oracle),
    );
  }

  private get account() {
    return this.server.findAccount(CREDENTIALS.email);
  }

  get serverVersions() {
    return indexServerVersions(this.account);
  }

  get deviceVersions() {
    return this.devices.map(device => indexVersions(device.recordState.local));
  }

  async runEvents(events: SimulationEvent[]) {
    await this.runOnEachDevice(() => {});
    await this.runOnEachDevice(device => {
      device.reopenSession();
      device.isSignOutExpected = false;
    });
    for (const event of events) {
      await this.runEvent(event);
    }
  }

  /** Ends the faults. The queues must then drain through the app's own retries. */
  async recoverDevices() {
    await this.runOnEachDevice(device => device.phone.setOnline(true));
    await this.runOnEachDevice(() => jest.runOnlyPendingTimers());
    await this.runOnEachDevice(device => device.auth.restoreSession());
    await this.runOnEachDevice(device => device.reopenSession());
  }

  findViolations() {
    this.deviceVersions.forEach(versions => this.oracle.recordKeys(versions));
    return this.oracle.findViolations(this.devices.map(device => device.indexFailedVersions()));
  }

  async discardFailuresAndSync() {
    await this.syncDevices();
    await this.runOnEachDevice(({ traveler, recordState }) =>
      recordState.operations
        .filter(({ failure }) => failure)
        .forEach(operation => discardOperation(traveler.actions, operation)),
    );
    await this.syncDevices();
  }

  restartDevicesOffline() {
    return this.runOnEachDevice(device => {
      device.phone.setOnline(false);
      device.restartApp();
    });
  }

  /** A device that sent nothing since its session was revoked learns of that only now. */
  private async syncDevices() {
    await this.runOnEachDevice(device => device.traveler?.syncWorker.requestSync());
    await this.runOnEachDevice(device => device.reopenSession());
  }

  private async runOnEachDevice(startTask: (device: SimulatedDevice) => void) {
    for (const device of this.devices) {
      startTask(device);
      await device.process.runSteps();
    }
  }

  private async runEvent(event: SimulationEvent) {
    const device = this.devices[event.deviceIndex];
    this.startUserAction(device, event);
    await device.process.runSteps(event.stepCountBeforeFault, event.selector);
    await FAULTS[event.fault](device, event.selector);
    await device.process.runSteps(event.stepCountAfterFault, event.selector);
  }

  private startUserAction(device: SimulatedDevice, { action, selector }: SimulationEvent) {
    if (!device.traveler) {
      device.reopenSession();
      return;
    }
    const records = device.recordState.local;
    this.oracle.recordKeys(indexVersions(records));
    USER_ACTIONS[action]({
      ...device.traveler,
      device,
      records,
      uniqueNumber: ++this.uniqueNumber,
      selectItems(items, count = 1) {
        const startIndex = selector % Math.min(items.length, MAX_CANDIDATE_COUNT);
        return items.slice(startIndex, startIndex + count);
      },
    });
  }
}
