import { runInThisContext } from 'node:vm';
import { getTimeZone } from '../src/domain/clock';

// Jest gives each test file a copy of process.env. Node reacts only to changes of the original.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the synchronous `callback` with `timeZone` as the zone of Date and Intl. */
export function runInTimeZone<Result>(timeZone: string, callback: () => Result) {
  const originalTimeZone = getTimeZone();
  hostEnvironment.TZ = timeZone;
  try {
    if (getTimeZone() !== timeZone) {
      throw new Error(`Expected the time zone ${timeZone}, got ${getTimeZone()}`);
    }
    return callback();
  } finally {
    hostEnvironment.TZ = originalTimeZone;
  }
}
