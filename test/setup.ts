import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Jest has no layout, so FlashList is told that every row fits on screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
// With a global Buffer, this package takes Expo's UTF-8-only TextDecoder for Node's and throws at import.
// A phone has no Buffer, so loading it without one also tests the code that runs there.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  let encodingModule: unknown;
  // Other entry points of the package may have cached its platform check already.
  jest.isolateModules(() => {
    encodingModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  });
  Object.assign(globalThis, { Buffer });
  return encodingModule;
});

configure({ asyncUtilTimeout: 15_000 });

// The app runs on real timers and a real database, so it updates outside act(), and tests wait with findBy.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
