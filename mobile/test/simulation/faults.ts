import { createUnreachableError } from '../../src/api/apiError';
import { buildApiError } from '../faultInjection';
import type { SimulatedDevice } from './simulatedDevice';
import type { StepKind } from './steppedProcess';

async function failNextStep(device: SimulatedDevice, kind: StepKind, error: Error) {
  const step = await device.process.takeNextStep(kind);
  step?.fail(error);
}

async function interruptNextWrite(device: SimulatedDevice, keyMask: number) {
  const step = await device.process.takeNextStep('multiKeyWrite');
  step?.writePartially?.(keyMask);
  return step;
}

export const FAULTS = {
  none() {},
  goOffline: device => device.phone.setOnline(false),
  goOnline: device => device.phone.setOnline(true),
  loseRequest: device => failNextStep(device, 'request', createUnreachableError()),
  loseResponse: device => failNextStep(device, 'response', createUnreachableError()),
  respond429: device => failNextStep(device, 'request', buildApiError(429)),
  respond500: device => failNextStep(device, 'request', buildApiError(500)),
  respond504AfterCommit: device => failNextStep(device, 'response', buildApiError(504)),
  /** Skips a create, because the server never rejects the replay of one that it has stored. */
  async respond403(device) {
    const step = await device.process.takeNextStep('request');
    if (['createTrip', 'refreshTokens'].includes(String(step?.call?.name))) {
      step?.complete();
    } else {
      step?.fail(buildApiError(403));
    }
  },
  expireAccessTokens: device => device.server.expireAccessTokens(),
  revokeSession(device) {
    if (device.phone.secret) {
      device.isSignOutExpected = true;
      device.server.signOut(JSON.parse(device.phone.secret));
    }
  },
  failRead: device => failNextStep(device, 'read', new Error('Simulated read failure')),
  failWrite: device => failNextStep(device, 'write', new Error('Simulated write failure')),
  async failWritePartway(device, selector) {
    const step = await interruptNextWrite(device, selector);
    step?.fail(new Error('Simulated write failure'));
  },
  restartApp: device => device.restartApp(),
  async restartAppDuringWrite(device, selector) {
    await interruptNextWrite(device, selector);
    device.restartApp();
  },
  fireRetryTimers: () => jest.runOnlyPendingTimers(),
} satisfies Record<string, (device: SimulatedDevice, selector: number) => unknown>;
