export const DEMO_PROJECT_ID = 'demo-chaikha';
export const LOOPBACK_HOST = '127.0.0.1';

const DEVELOPMENT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 2525,
  office: 4000,
  preview: 8081,
};

export type Ports = typeof DEVELOPMENT_PORTS;

/** `npm run dev` uses offset 0. Tests use this one unless CHAIKHA_PORT_OFFSET names another. */
export const TEST_PORT_OFFSET = 10_000;

export function getPorts(portOffset: number): Ports {
  return Object.fromEntries(
    Object.entries(DEVELOPMENT_PORTS).map(([name, port]) => [name, port + portOffset]),
  ) as Ports;
}

export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

/** Returns the environment variables that point firebase-admin at the emulators; it has no option for that. */
export function getAdminEnvironment({ host, ports }: EmulatorAddress) {
  return {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    // Otherwise Google's auth library probes for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
  };
}
