import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import AwesomeAlert from 'react-native-awesome-alerts';

declare module 'react-native-awesome-alerts' {
  interface AwesomeAlertProps {
    /** The scale at which the opening spring starts. */
    animatedValue?: number;
  }
  export default interface AwesomeAlert {
    _renderAlert(): ReactNode;
  }
}

/**
 * `AwesomeAlert` without its two faults. Mount it only while it is shown.
 * - Its unmount calls `BackHandler.removeEventListener`, which no longer exists.
 * - Its own back handling hides it after 70 ms, and a render can reopen it.
 *   This `Modal` calls `onDismiss` at once instead.
 */
export class ModalAlert extends AwesomeAlert {
  componentDidMount() {}

  componentWillUnmount() {}

  render() {
    const { modalProps, onDismiss } = this.props;
    return (
      <Modal
        {...modalProps}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={onDismiss}
      >
        {this._renderAlert()}
      </Modal>
    );
  }
}
