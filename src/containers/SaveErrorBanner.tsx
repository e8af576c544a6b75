import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../libs/components';
import {
  dismissSaveError,
  retryFailedCommand,
  selectHasSaveError,
  useAppDispatch,
  useAppSelector,
} from '../../libs/redux';
import { styles } from './SaveErrorBanner.styles';

/** Floats below the header of any screen, so that it moves no content. */
export function SaveErrorBanner() {
  const dispatch = useAppDispatch();
  const hasSaveError = useAppSelector(selectHasSaveError);
  const { top } = useSafeAreaInsets();
  if (!hasSaveError) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top }]}>
      <Banner
        title="Couldn't save progress"
        action={{
          label: 'Retry',
          onPress: () => dispatch(retryFailedCommand()),
        }}
        onDismiss={() => dispatch(dismissSaveError())}
      />
    </View>
  );
}
