import { act, renderHook } from '@testing-library/react-native';
import { useToday } from '../../src/hooks/useToday.js';
import { changeAppState } from './support/device.js';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T18:00') }));
afterEach(() => jest.useRealTimers());

test('the day changes at midnight after a sleep that paused the timers', async () => {
  const { result } = renderHook(useToday);
  jest.setSystemTime(new Date('2027-01-08T23:59'));
  await changeAppState('active');

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-01-09');
});
