import {
  advanceTime,
  launchIntoPlayer,
  MINUTE_MS,
  pressButton,
  setAppState,
  STEP_INDEXES,
} from '../support/appDriver';

test('is on while the player is in front', async () => {
  const { setKeepAwake } = await launchIntoPlayer(0);
  await pressButton('Next');
  expect(setKeepAwake.mock.calls).toEqual([[true]]);
});

test.each([
  ['on leaving', () => pressButton('Close')],
  ['on completion', () => pressButton('Next')],
  ['in the background', () => setAppState('background')],
  ['after ten minutes without a step', () => advanceTime(10 * MINUTE_MS)],
])('is released %s', async (_, performAction) => {
  const { setKeepAwake } = await launchIntoPlayer(STEP_INDEXES.last);
  await performAction();
  expect(setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a step restarts the idle timeout', async () => {
  const { setKeepAwake } = await launchIntoPlayer(0);
  await advanceTime(9 * MINUTE_MS);
  await pressButton('Next');
  await advanceTime(9 * MINUTE_MS);
  expect(setKeepAwake).toHaveBeenLastCalledWith(true);
});

test('a step after the idle timeout turns it on again', async () => {
  const { setKeepAwake } = await launchIntoPlayer(0);
  await advanceTime(11 * MINUTE_MS);
  await pressButton('Next');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false], [true]]);
});

test('is applied again on foreground', async () => {
  const { setKeepAwake } = await launchIntoPlayer(0);
  await setAppState('background');
  await setAppState('active');
  expect(setKeepAwake.mock.calls).toEqual([[true], [false], [true]]);
});
