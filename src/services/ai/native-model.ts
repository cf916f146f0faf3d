import type { OnDeviceModel } from './on-device-model';

/** Android has no model. This file also keeps @react-native-ai/apple, which throws on import there, out of its bundle. */
export function createNativeModel(): OnDeviceModel {
  return {
    isAvailable: () => false,
    generate: () => Promise.reject(new Error('generate was called on a platform without an on-device model')),
  };
}
