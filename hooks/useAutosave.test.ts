import { act, renderHook } from '@testing-library/react-native';

import { useAutosave } from './useAutosave';

beforeEach(() => jest.useFakeTimers());

function renderAutosave(save = jest.fn(async () => {})) {
  return { save, ...renderHook(() => useAutosave(save)) };
}

it('saves the latest value during continuous typing', async () => {
  const { save, result } = renderAutosave();

  for (const text of ['a', 'ab', 'abc']) {
    act(() => result.current.scheduleSave(text));
    await act(() => jest.advanceTimersByTimeAsync(200));
  }

  expect(save.mock.calls).toEqual([['abc']]);
});

it('saves a pending value on unmount', () => {
  const { save, result, unmount } = renderAutosave();
  act(() => result.current.scheduleSave('a'));

  unmount();

  expect(save.mock.calls).toEqual([['a']]);
});

it('repeats a failed save on flush', async () => {
  const { save, result } = renderAutosave(jest.fn().mockRejectedValueOnce(new Error('disk full')));
  act(() => result.current.scheduleSave('a'));
  await act(() => jest.advanceTimersByTimeAsync(500));

  await act(() => result.current.flush());

  expect(save.mock.calls).toEqual([['a'], ['a']]);
  expect(result.current.status).toBe('saved');
});
