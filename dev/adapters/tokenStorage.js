const STORAGE_KEY = 'preview.token';

export const tokenStorage = {
  getToken: async () => localStorage.getItem(STORAGE_KEY),
  setToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};
