import { isOnline } from './deviceState';
import { fixedLookups } from './fixedLookups';
import { createApiClient } from '../../src/api/apiClient';

/**
 * While the preview is offline, calls go to a path whose connections the preview's server drops,
 * so they fail inside the real client as they do on a phone.
 */
export function createPreviewApi({ tokenStorage, hasFixedLookups }) {
  const onlineClient = {
    ...createApiClient({ baseUrl: '/api', tokenStorage }),
    ...(hasFixedLookups && fixedLookups),
  };
  const offlineClient = createApiClient({ baseUrl: '/unreachable-api', tokenStorage });

  return Object.fromEntries(
    Object.keys(offlineClient).map(name => [
      name,
      (...parameters) => (isOnline() ? onlineClient : offlineClient)[name](...parameters),
    ]),
  );
}
