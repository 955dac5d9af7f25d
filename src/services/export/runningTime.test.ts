import { MAX_CLOCK_STEP_MS, startRunningTime } from './runningTime';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['a short step in full', 500, 1500],
  ['a suspension of hours as one step', 8 * 3_600_000, 1000 + MAX_CLOCK_STEP_MS],
  ['a clock that is set back as nothing', -500, 1000],
])('the running time counts %s', (_name, stepMs, expectedMs) => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(10_000);
  const getElapsedMs = startRunningTime(1000);

  clock.mockReturnValue(10_000 + stepMs);

  expect(getElapsedMs()).toBe(expectedMs);
});
