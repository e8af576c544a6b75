import { Banner } from '../../../libs/components';
import {
  dismissRecoveryNotice,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

export function RecoveryBanner() {
  const dispatch = useAppDispatch();
  const hasRecoveryNotice = useAppSelector(
    state => state.storage.hasRecoveryNotice,
  );
  if (!hasRecoveryNotice) {
    return null;
  }
  return (
    <Banner
      title="Some saved data couldn’t be read"
      message="Part of your history or settings may be missing. The damaged part has been set aside on this phone, and the rest is here."
      onDismiss={() => dispatch(dismissRecoveryNotice())}
    />
  );
}
