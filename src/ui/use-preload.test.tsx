import { renderHook } from '@testing-library/react-native';

import { usePreload } from './use-preload';

beforeEach(() => jest.useFakeTimers());

it('calls preload after the first render, not during it', () => {
  const preload = jest.fn();
  renderHook(() => usePreload(preload));
  expect(preload).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(preload).toHaveBeenCalledTimes(1);
});

it('does not call preload once the component has unmounted', () => {
  const preload = jest.fn();
  const { unmount } = renderHook(() => usePreload(preload));

  unmount();
  jest.runOnlyPendingTimers();

  expect(preload).not.toHaveBeenCalled();
});
