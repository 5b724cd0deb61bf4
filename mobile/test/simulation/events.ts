import fc from 'fast-check';
import { FAULTS } from './faults';
import { USER_ACTIONS } from './userActions';

export const DEVICE_COUNT = 3;
const MAX_EVENT_COUNT = 40;

/** On one device: a user action, some steps, a fault, and more steps. Other steps stay pending. */
export interface SimulationEvent {
  deviceIndex: number;
  action: keyof typeof USER_ACTIONS;
  stepCountBeforeFault: number;
  fault: keyof typeof FAULTS;
  stepCountAfterFault: number;
  /** Chooses the record, the order of concurrent steps, and the keys of a partial write. */
  selector: number;
}

/** A name that `weights` omits has the weight 2. */
function buildNameArbitrary<Name extends string>(
  handlers: Record<Name, unknown>,
  weights: Partial<Record<Name, number>>,
) {
  return fc.constantFrom<Name>(
    ...Object.keys(handlers).flatMap(name => Array(weights[name] ?? 2).fill(name)),
  );
}

const eventArbitrary = fc.record<SimulationEvent>({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: buildNameArbitrary(USER_ACTIONS, {
    createTrip: 4,
    openEditor: 4,
    editTrip: 14,
    deleteTrip: 4,
    undoDeletion: 6,
    keepLocalVersion: 6,
    foregroundApp: 6,
    signOut: 1,
  }),
  stepCountBeforeFault: fc.nat(10),
  fault: buildNameArbitrary(FAULTS, {
    none: 12,
    goOnline: 8,
    loseResponse: 4,
    failWrite: 4,
    restartAppDuringWrite: 4,
    revokeSession: 1,
  }),
  stepCountAfterFault: fc.oneof(fc.constant(Infinity), fc.nat(20)),
  selector: fc.nat(59),
});

export const eventsArbitrary = fc.array(eventArbitrary, {
  maxLength: MAX_EVENT_COUNT,
  size: 'max',
});
