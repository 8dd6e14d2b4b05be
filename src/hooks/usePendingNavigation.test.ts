import { act, renderHook } from '@testing-library/react-native';

import { usePendingNavigation } from './usePendingNavigation';

function startNavigation() {
  const navigate = jest.fn();
  const { result } = renderHook(() => usePendingNavigation(navigate));
  act(() => result.current[1]());
  return { navigate, isPending: () => result.current[0] };
}

it('is pending before it navigates', () => {
  const { navigate, isPending } = startNavigation();

  expect(isPending()).toBe(true);
  expect(navigate).not.toHaveBeenCalled();
});

it('navigates in the next task and is then no longer pending', () => {
  const { navigate, isPending } = startNavigation();

  act(() => jest.advanceTimersByTime(0));

  expect(navigate).toHaveBeenCalledTimes(1);
  expect(isPending()).toBe(false);
});
