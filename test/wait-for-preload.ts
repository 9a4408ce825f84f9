import { act } from '@testing-library/react-native';

/** Advances the fake timers past every `usePreload` of the launch. */
export async function waitForPreload() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}
