import { type AppRuntime, createAppRuntime } from '../../src/runtime/appRuntime';
import type { FakePhone } from '../fakePhone';
import { type ApiCall, createInMemoryApiClient } from '../inMemoryApi/inMemoryApiClient';
import type { InMemoryServer } from '../inMemoryApi/inMemoryServer';
import { waitUntilIdle } from '../testDevice';

export type StepKind = 'read' | 'write' | 'multiKeyWrite' | 'request' | 'response';

interface StepDetails {
  kind: StepKind;
  call?: ApiCall;
  /** Applies the keys that the bits of `keyMask` select, but never all of them. */
  writePartially?(keyMask: number): void;
}

interface Step extends StepDetails {
  complete(): void;
  fail(error: Error): void;
}

/**
 * One run of the app, whose storage, keychain and network calls each wait for the simulation.
 * A process that is no longer stepped is killed: none of its pending work continues.
 */
export class SteppedProcess {
  readonly runtime: AppRuntime;
  private readonly pendingSteps: Step[] = [];

  constructor(
    phone: FakePhone,
    server: InMemoryServer,
    deliverRequest: (handleCall: () => unknown) => unknown,
  ) {
    const { storage, secureStorage } = phone.services;
    this.runtime = createAppRuntime({
      ...phone.services,
      storage: {
        getAllKeys: storage.getAllKeys,
        getItems: keys => this.addStep({ kind: 'read' }, () => storage.getItems(keys)),
        setItems: entries => this.addWriteStep(entries, storage.setItems),
        removeItems: keys => this.addWriteStep(keys, storage.removeItems),
      },
      secureStorage: {
        readSecret: () => this.addStep({ kind: 'read' }, secureStorage.readSecret),
        writeSecret: secret =>
          this.addStep({ kind: 'write' }, () => secureStorage.writeSecret(secret)),
        clearSecret: () => this.addStep({ kind: 'write' }, secureStorage.clearSecret),
      },
      api: createInMemoryApiClient(server, (call, handleCall) =>
        this.addStep({ kind: 'request', call }, () => deliverRequest(handleCall)).finally(() =>
          this.addStep({ kind: 'response' }, () => {}),
        ),
      ),
    });
    this.runtime.start();
  }

  /** `selector` chooses among concurrent steps, so that they complete in varying order. */
  async runSteps(stepCount = Infinity, selector = 0) {
    await waitUntilIdle();
    for (let index = 0; index < stepCount && this.pendingSteps.length > 0; index += 1) {
      const [step] = this.pendingSteps.splice(selector % this.pendingSteps.length, 1);
      step.complete();
      await waitUntilIdle();
    }
  }

  /** Runs up to the next step of `kind`, and leaves its outcome to the caller. */
  async takeNextStep(kind: StepKind) {
    await waitUntilIdle();
    while (this.pendingSteps.length > 0 && this.pendingSteps[0].kind !== kind) {
      await this.runSteps(1);
    }
    return this.pendingSteps.shift();
  }

  private async addStep<Result>(details: StepDetails, runTask: () => Result) {
    await new Promise<void>((complete, fail) => {
      this.pendingSteps.push({ ...details, complete, fail });
    });
    return runTask();
  }

  private async addWriteStep<Item>(
    items: readonly Item[],
    writeItems: (items: readonly Item[]) => Promise<void>,
  ) {
    function writePartially(keyMask: number) {
      const writtenItems = items.filter((_item, index) => Math.floor(keyMask / 2 ** index) % 2);
      writeItems(writtenItems.slice(0, items.length - 1));
    }

    if (items.length > 0) {
      const kind = items.length > 1 ? 'multiKeyWrite' : 'write';
      await this.addStep({ kind, writePartially }, () => writeItems(items));
    }
  }
}
