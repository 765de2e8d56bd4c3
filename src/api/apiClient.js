import axios from 'axios';

import AppError from '../domain/AppError';

/** @typedef {import('./schema').components['schemas']} Schemas */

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
    requestCode: ({ email }) => http.post('/auth/codes', { email }),
    createToken: ({ email, code }) => http.post('/auth/tokens', { email, code }),
    deleteToken: () => http.delete('/auth/tokens/current'),
    deleteAccount: () => http.delete('/account'),
    pushItems: items => http.post('/sync/push', { items }),
    pullItems: since => http.get('/sync/pull', { params: { since } }),
    sendSupportMessage: ({ email, message }) => http.post('/support', { email, message }),

    listStations: params => http.get('/stations', { params }),
    getAddress: ({ lat, lng }) => http.get('/geocode/reverse', { params: { lat, lng } }),
    searchAddresses: params => http.get('/geocode/search', { params }),
    decodeVin: vin => http.get(`/vin/${vin}`),
    getRoute: ({ origin, destination }) => http.post('/route', { origin, destination }),
  };
}
