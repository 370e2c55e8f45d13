import { act } from '@testing-library/react-native';

import type { AlertPermission, SystemAlert } from '@/services';

/** The phone's notification centre, and a gateway that delivers only what a test passes to `receive`. */
export function createPushDoubles() {
  const receiveHandlers = new Set<(payload: unknown) => void>();
  const tapHandlers = new Set<(payload: unknown) => void>();
  const alerts = new Map<string, SystemAlert>();
  const launchTaps: unknown[] = [];

  const push = {
    permission: 'granted' as AlertPermission,
    listAlerts: () => [...alerts.values()],
    receive: (payload: unknown) => act(async () => receiveHandlers.forEach((handler) => handler(payload))),

    /** While the app is closed, the tap is kept for the next launch. */
    async tap(payload: unknown) {
      if (tapHandlers.size === 0) launchTaps.push(payload);
      else await act(async () => tapHandlers.forEach((handler) => handler(payload)));
    },
  };

  const pushGateway = {
    getPermission: jest.fn(async () => push.permission),
    requestPermission: jest.fn(async (): Promise<AlertPermission> => (push.permission = 'granted')),
    showAlert: jest.fn(async (alert: SystemAlert) => {
      if (push.permission === 'granted') alerts.set(alert.id, alert);
    }),
    dismissAlert: jest.fn(async (id: string) => void alerts.delete(id)),
    dismissAllAlerts: jest.fn(async () => alerts.clear()),
    register: jest.fn(async (_deviceId: string) => {}),
    unregister: jest.fn(async (_deviceId: string) => alerts.clear()),
    onReceive(handler: (payload: unknown) => void) {
      receiveHandlers.add(handler);
      return () => void receiveHandlers.delete(handler);
    },
    onTap(handler: (payload: unknown) => void) {
      tapHandlers.add(handler);
      launchTaps.splice(0).forEach((payload) => handler(payload));
      return () => void tapHandlers.delete(handler);
    },
  };

  return { push, pushGateway };
}
