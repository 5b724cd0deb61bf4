import type { ApiClient } from '../api/apiClient';
import type { PlatformServices } from '../platform/services';

/** Everything outside the app. Each entry point passes its own implementations. */
export interface Services extends PlatformServices {
  api: ApiClient;
}
