import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Path } from 'react-native-svg';
import { getMysterySet } from '../../libs/common/content';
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

test('a press renders only the count and the verse, and no screen behind the player', async () => {
  await launchIntoPlayer(STEP_INDEXES.firstHailMary);
  await pressButton('Close');
  for (const tabName of ['Rosary', 'Prayers', 'Journey', 'Home']) {
    await pressTab(tabName);
  }
  await pressButton('Resume');
  fireEvent(screen.getByTestId('bead-verse'), 'layout', {
    nativeEvent: { layout: { height: 66 } },
  });
  await advanceTime(1000);

  const texts = await captureRendersOfPress(Text);

  const verse = getMysterySet('luminous').mysteries[0].verses[1];
  expect(texts.map(props => [props.children].flat()[0])).toEqual([
    2,
    ' of 10',
    'Hail Mary',
    verse.text,
    expect.stringContaining('Matthew'),
  ]);
});
