import { ApiError, createUnreachableError } from '../src/api/apiError';
import type { Transport } from './inMemoryApi/inMemoryApiClient';
import { type TestDevice, waitUntilIdle } from './testDevice';

export const INJECTED_MESSAGE = 'The server refused this change.';

export function buildApiError(status: number) {
  return new ApiError(status, { code: 'injected_error', message: INJECTED_MESSAGE });
}

function interceptNextCall(device: TestDevice, callName: string, interceptor: Transport) {
  const { transport } = device;
  let isUsed = false;
  device.transport = (call, handleCall) => {
    if (isUsed || call.name !== callName) {
      return transport(call, handleCall);
    }
    isUsed = true;
    return interceptor(call, handleCall);
  };
}

export function failNextRequest(device: TestDevice, callName: string, error = buildApiError(422)) {
  interceptNextCall(device, callName, () => Promise.reject(error));
}

/** The server handles the request, and the device gets a network error. */
export function loseNextResponse(device: TestDevice, callName: string) {
  interceptNextCall(device, callName, async (_call, handleCall) => {
    handleCall();
    throw createUnreachableError();
  });
}

/** `release` resolves `released`, and waits for the work that this unblocks. */
export function createLatch() {
  let resolveReleased = () => {};
  const released = new Promise<void>(resolve => (resolveReleased = resolve));
  function release() {
    resolveReleased();
    return waitUntilIdle();
  }
  return { released, release };
}

/** The server handles the request at once. Returns the function that delivers its response. */
export function delayNextResponse(device: TestDevice, callName: string) {
  const { released, release } = createLatch();
  interceptNextCall(device, callName, (_call, handleCall) =>
    Promise.resolve()
      .then(handleCall)
      .finally(() => released),
  );
  return release;
}

/** Makes writes stop and reject at the first key that contains `keyPart`. Returns the spy. */
export function failWritesAtKey(
  { phone }: TestDevice,
  method: 'setItems' | 'removeItems',
  keyPart: string,
) {
  const writeItems = phone.services.storage[method];
  return jest.spyOn(phone.services.storage, method).mockImplementation(async items => {
    for (const item of items) {
      const [key] = [item].flat();
      if (key.includes(keyPart)) {
        throw new Error(`Injected ${method} failure at key ${key}`);
      }
      await writeItems([item]);
    }
  });
}
