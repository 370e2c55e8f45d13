import { useState } from 'react';

import { useServices } from './context';
import type { DeviceInfo } from './types';

/** Returns 128 random bits in hexadecimal, for client-generated ids. */
export function createRandomId(device: DeviceInfo): string {
  return Array.from(device.getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** One random id for the life of a form, so that a retry after a lost response creates nothing twice. */
export function useClientId(): string {
  const { device } = useServices();
  const [clientId] = useState(() => createRandomId(device));
  return clientId;
}
