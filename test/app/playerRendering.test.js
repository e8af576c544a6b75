import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Path } from 'react-native-svg';
import {
  advanceTime,
  launchIntoPlayer,
  pressButton,
  pressTab,
  STEP_INDEXES,
} from '../support/appDriver';

/** Returns the props of each `Component` instance that one press of Next renders. */
async function captureRendersOfPress(Component) {
  const renderSpy = jest.spyOn(Component.prototype, 'render');
  await pressButton('Next');
  const renderedProps = renderSpy.mock.contexts.map(instance => instance.props);
  renderSpy.mockRestore();
  return renderedProps;
}

test('a press renders only the bead that changed', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  const paths = await captureRendersOfPress(Path);
  expect(paths.map(props => props.testID)).toEqual(['smallBead-lit']);
});

test('a press updates the count and renders no Text, in the player or behind it', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  await pressButton('Close');
  for (const tabName of ['Rosary', 'Prayers', 'Journey', 'Home']) {
    await pressTab(tabName);
  }
  await pressButton('Resume');
  await advanceTime(1000);

  const texts = await captureRendersOfPress(Text);

  expect(texts).toEqual([]);
  expect(screen.getByTestId('prayer-count')).toHaveTextContent(/^2 of 10/);
});
