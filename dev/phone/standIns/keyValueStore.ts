import type { KeyValueStore } from '../../../mobile/src/services/DeviceServices';

export function createKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(`${keyPrefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${keyPrefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${keyPrefix}:${key}`),
  };
}
