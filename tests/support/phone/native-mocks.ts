import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// Jest has no layout, so the list is told that it is one phone screen of 100 px rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// require.context exists only in Metro.
jest.mock('@/shell/routes', () => ({
  routeContext: jest.requireActual('expo-router/build/testing-library/mock-config').getMockContext('./app'),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `chaikha://${path}`,
  getLinkingURL: jest.fn(),
}));

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, onSnapshot: jest.requireActual('./firestore-usage').wrapOnSnapshot(firestore.onSnapshot) };
});

// The test renderer has no native view tags, and the sheet warns when its scroll view has none.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
