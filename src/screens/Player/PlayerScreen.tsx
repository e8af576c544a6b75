import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '../../../libs/components';
import { selectInProgress, useAppSelector } from '../../../libs/redux';
import type { StackParamList } from '../../navigation/routes';
import { ActivePlayer } from './ActivePlayer';
import { CompletionView } from './CompletionView';

export function PlayerScreen({
  navigation,
}: NativeStackScreenProps<StackParamList, 'Player'>) {
  const setId = useAppSelector(state => selectInProgress(state)?.setId);
  const justCompleted = useAppSelector(state => state.session.justCompleted);
  if (justCompleted) {
    return (
      <CompletionView
        session={justCompleted}
        onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    );
  }
  // There is no session while the screen closes after a discard.
  return setId ? (
    <ActivePlayer setId={setId} onClose={navigation.goBack} />
  ) : (
    <Screen />
  );
}
