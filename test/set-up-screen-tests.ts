import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { closeApp } from './render-app';

setUpTests();
configure({ asyncUtilTimeout: 3_000 });

// React Native's runtime provides these, and Node.js does not.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setTimeout(callback),
  cancelIdleCallback: (timeoutId: number) => clearTimeout(timeoutId),
});

// Jest has no layout engine. These sizes make FlashList render the first 40 rows of a list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 2_000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 50 }),
  };
});

// The sheet's position comes from layout events. The library's mock renders its content in place.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

afterEach(closeApp);
