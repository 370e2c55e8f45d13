import { act } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppState, type AppStateStatus, BackHandler, Linking } from 'react-native';

function captureListeners(emitter) {
  const subscriptions = new Set<{ type: string; listener: (event?: unknown) => unknown }>();
  emitter.addEventListener = (type: string, listener: () => unknown) => {
    const subscription = { type, listener };
    subscriptions.add(subscription);
    return { remove: () => subscriptions.delete(subscription) };
  };
  return (type: string) => [...subscriptions].filter((entry) => entry.type === type).map(({ listener }) => listener);
}

const getAppStateListeners = captureListeners(AppState);
const getLinkListeners = captureListeners(Linking);
const getBackListeners = captureListeners(BackHandler);

export function prepareLaunch(launchUrl: string) {
  AppState.currentState = 'active';
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => getAppStateListeners('change').forEach((listener) => listener(state)));
}

/** Delivers a link, such as `chaikha://bills`, to the running app. */
export async function openLink(url: string) {
  await act(async () => getLinkListeners('url').forEach((listener) => listener({ url })));
}

export function pressHardwareBack() {
  act(() => void getBackListeners('hardwareBackPress').findLast((listener) => listener()));
}
