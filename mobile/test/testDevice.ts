import { setImmediate } from 'node:timers/promises';
import { createUnreachableError } from '../src/api/apiError';
import type { Schemas } from '../src/api/types';
import { type AppRuntime, createAppRuntime } from '../src/runtime/appRuntime';
import { FakePhone } from './fakePhone';
import {
  type ApiCall,
  createInMemoryApiClient,
  type Transport,
} from './inMemoryApi/inMemoryApiClient';
import { InMemoryServer } from './inMemoryApi/inMemoryServer';

export const CREDENTIALS = { email: 'casey@example.com', password: 'test-password' };

/** The fakes use no timers, so one turn of the event loop finishes all work in progress. */
export function waitUntilIdle() {
  return setImmediate();
}

/** The real runtime on a fake phone, connected to an in-memory server. */
export class TestDevice {
  readonly phone = new FakePhone();
  readonly apiCalls: ApiCall[] = [];
  /** Replace it to delay or fail the requests that this device sends while online. */
  transport: Transport = async (_call, handleCall) => handleCall();
  runtime: AppRuntime;

  constructor(readonly server = new InMemoryServer()) {
    this.runtime = this.createRuntime();
  }

  get traveler() {
    const traveler = this.runtime.auth.getSession()?.traveler;
    if (!traveler) {
      throw new Error(`Expected a signed-in traveler, got status ${this.authState.status}`);
    }
    return traveler;
  }

  get authState() {
    return this.runtime.auth.store.getState();
  }

  get records() {
    return this.traveler.recordStore.getState().local;
  }

  get operations() {
    return this.traveler.recordStore.getState().operations;
  }

  /** The server's records of the account that `startSignedUpDevice` creates by default. */
  get serverAccount() {
    return this.server.findAccount(CREDENTIALS.email);
  }

  get serverTrips() {
    return this.serverAccount?.trips.listLiveTrips();
  }

  listCalls(...callNames: string[]) {
    return this.apiCalls.filter(({ name }) => callNames.includes(name));
  }

  /** Resolves also when the sync fails. */
  async syncRecords() {
    this.traveler.syncWorker.requestSync();
    await waitUntilIdle();
  }

  async goOnline() {
    this.phone.setOnline(true);
    await waitUntilIdle();
  }

  async foregroundApp() {
    this.phone.foregroundEvents.emit();
    await waitUntilIdle();
  }

  async restartApp() {
    await this.runtime.stop();
    this.runtime = this.createRuntime();
    await this.runtime.start();
    await waitUntilIdle();
  }

  private createRuntime() {
    const api = createInMemoryApiClient(this.server, async (call, handleCall) => {
      if (!this.phone.isOnline) {
        throw createUnreachableError();
      }
      this.apiCalls.push(call);
      return this.transport(call, handleCall);
    });
    return createAppRuntime({ ...this.phone.services, api });
  }
}

const startedDevices: TestDevice[] = [];

export async function startDevice(server?: InMemoryServer) {
  const device = new TestDevice(server);
  startedDevices.push(device);
  await device.runtime.start();
  return device;
}

export async function stopDevices() {
  await Promise.all(startedDevices.splice(0).map(device => device.runtime.stop()));
}

/** Returns a device whose new account has completed its first sync. */
export async function startSignedUpDevice(overrides: Partial<Schemas['SignUpRequest']> = {}) {
  const device = await startDevice();
  await device.runtime.auth.signUp({
    ...CREDENTIALS,
    displayName: 'Casey Nguyen',
    role: 'traveler',
    ...overrides,
  });
  await waitUntilIdle();
  return device;
}

/** Returns another device that is signed in to the account of `startSignedUpDevice`. */
export async function startSecondDevice({ server }: TestDevice) {
  const device = await startDevice(server);
  await device.runtime.auth.signIn(CREDENTIALS);
  await waitUntilIdle();
  return device;
}
