import axios from 'axios';

import AppError from '../domain/AppError';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {import('./schema').operations} Operations
 * @typedef {{ signal?: AbortSignal }} RequestOptions
 */

/**
 * @template {keyof Operations} Name
 * @typedef {Operations[Name]['requestBody']['content']['application/json']} RequestBody
 */

/**
 * @template {keyof Operations} Name
 * @typedef {Operations[Name]['parameters']['query']} Query
 */

const REQUEST_TIMEOUT_MS = 15000;

/** An axios error holds the request and its token, so only the code and status leave this module. */
function convertError(error) {
  const { response } = error;
  if (response) {
    const code = response.data?.code ?? 'SERVER_UNAVAILABLE';
    return new AppError(code, `HTTP status ${response.status}`, { status: response.status });
  }
  if (axios.isAxiosError(error)) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new AppError(isTimeout ? 'TIMEOUT' : 'NO_CONNECTION', error.message);
  }
  return error;
}

export function createApiClient({ baseUrl, tokenStorage }) {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  http.interceptors.request.use(async config => {
    const token = await tokenStorage.getToken();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });
  http.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertError(error)),
  );

  return {
    /** @type {(body: RequestBody<'createCode'>) => Promise<void>} */
    requestCode: ({ email }) => http.post('/auth/codes', { email }),

    /** @type {(body: RequestBody<'createToken'>) => Promise<Schemas['Session']>} */
    createToken: ({ email, code }) => http.post('/auth/tokens', { email, code }),

    /** @type {() => Promise<void>} */
    deleteToken: () => http.delete('/auth/tokens/current'),

    /** @type {() => Promise<void>} */
    deleteAccount: () => http.delete('/account'),

    /** @type {(items: Schemas['PushedItem'][], options?: RequestOptions) => Promise<Schemas['PushResult']>} */
    pushItems: (items, options) => http.post('/sync/push', { items }, options),

    /** @type {(since?: string, options?: RequestOptions & { limit?: number }) => Promise<Schemas['PullPage']>} */
    pullItems: (since, { limit, signal } = {}) =>
      http.get('/sync/pull', { params: { since, limit }, signal }),

    /** @type {(body: RequestBody<'createSupportRequest'>) => Promise<void>} */
    sendSupportMessage: ({ email, message }) => http.post('/support', { email, message }),

    /** @type {(params: Query<'listStations'>) => Promise<Schemas['NearbyStation'][]>} */
    listStations: params => http.get('/stations', { params }),

    /** @type {(position: Query<'getAddress'>, options?: RequestOptions) => Promise<{ address: Schemas['Text'] }>} */
    getAddress: ({ lat, lng }, options) =>
      http.get('/geocode/reverse', { params: { lat, lng }, ...options }),

    /** @type {(params: Query<'listPlaces'>, options?: RequestOptions) => Promise<Schemas['Place'][]>} */
    searchAddresses: (params, options) => http.get('/geocode/search', { params, ...options }),

    /** @type {(vin: Operations['getVehicleModel']['parameters']['path']['vin']) => Promise<Schemas['VehicleModel']>} */
    decodeVin: vin => http.get(`/vin/${vin}`),

    /** @type {(body: RequestBody<'createRoute'>) => Promise<Schemas['Route']>} */
    getRoute: ({ origin, destination }) => http.post('/route', { origin, destination }),
  };
}
