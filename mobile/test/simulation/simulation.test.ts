import fc from 'fast-check';
import { DEVICE_COUNT, eventsArbitrary, type SimulationEvent } from './events';
import { Simulation } from './simulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 300);
const SEED = Number(process.env.SIMULATION_SEED ?? 183);
const TIMEOUT_MS = RUN_COUNT * 1000;

async function checkEvents(events: SimulationEvent[]) {
  jest.clearAllTimers();
  const simulation = new Simulation();

  await simulation.runEvents(events);
  await simulation.recoverDevices();
  expect(simulation.findViolations()).toEqual([]);

  await simulation.discardFailuresAndSync();
  const expectedVersions = Array(DEVICE_COUNT).fill(simulation.serverVersions);
  expect(simulation.deviceVersions).toEqual(expectedVersions);

  await simulation.restartDevicesOffline();
  expect(simulation.deviceVersions).toEqual(expectedVersions);
}

test(
  `three devices lose no confirmed save and converge, in ${RUN_COUNT} runs with seed ${SEED}`,
  async () => {
    jest.useFakeTimers();

    await fc.assert(fc.asyncProperty(eventsArbitrary, checkEvents), {
      numRuns: RUN_COUNT,
      seed: SEED,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  TIMEOUT_MS,
);
