import { createVirtualClock } from './createVirtualClock';

test('fires timers in time order, and equal times in start order', () => {
  const clock = createVirtualClock();
  const firedNames: string[] = [];
  clock.startTimer(20, () => firedNames.push('last'));
  clock.startTimer(10, () => firedNames.push('first'));
  clock.startTimer(10, () => firedNames.push('second'));

  clock.advanceByMs(20);

  expect(firedNames).toEqual(['first', 'second', 'last']);
});

test('fires a timer late by timerLatenessMs', () => {
  const clock = createVirtualClock({ timerLatenessMs: 0.5 });
  const fireTimesMs: number[] = [];
  clock.startTimer(8, () => fireTimesMs.push(clock.getTimeMs()));

  clock.advanceByMs(100);

  expect(fireTimesMs).toEqual([8.5]);
});

test('does not fire a removed timer', () => {
  const clock = createVirtualClock();
  const callback = jest.fn();
  clock.startTimer(10, callback).remove();

  clock.advanceByMs(10);

  expect(callback).not.toHaveBeenCalled();
});

test('advanceByMsAsync fires a timer that a promise continuation starts', async () => {
  const clock = createVirtualClock();
  const callback = jest.fn();
  void new Promise<void>((resolve) => clock.startTimer(10, resolve)).then(() =>
    clock.startTimer(10, callback),
  );

  await clock.advanceByMsAsync(20);

  expect(callback).toHaveBeenCalledTimes(1);
});
