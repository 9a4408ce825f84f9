import { renderHook } from '@testing-library/react-native';

import { usePreload } from './use-preload';

beforeEach(() => jest.useFakeTimers());

it('calls preload after the first render, not during it', () => {
  const preload = jest.fn();
  renderHook(() => usePreload(preload));
  expect(preload).not.toHaveBeenCalled();

  jest.runAllTimers();

  expect(preload).toHaveBeenCalledTimes(1);
});

it('does not call preload once the component has unmounted', () => {
  const preload = jest.fn();
  const { unmount } = renderHook(() => usePreload(preload));

  unmount();
  jest.runAllTimers();

  expect(preload).not.toHaveBeenCalled();
});

it('calls only the latest preload, once', () => {
  const [firstPreload, latestPreload] = [jest.fn(), jest.fn()];
  const { rerender } = renderHook(usePreload, { initialProps: firstPreload });

  rerender(latestPreload);
  jest.runAllTimers();
  rerender(firstPreload);
  jest.runAllTimers();

  expect([firstPreload.mock.calls.length, latestPreload.mock.calls.length]).toEqual([0, 1]);
});
