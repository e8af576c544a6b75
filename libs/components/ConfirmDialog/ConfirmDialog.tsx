import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_SCALES } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Button, type ButtonProps } from '../Button/Button';
import { ModalAlert } from './ModalAlert';
import { styles } from './ConfirmDialog.styles';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  /** An optional non-destructive choice. */
  alternative?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Confirms a destructive action. Mount it only while it is shown. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  alternative,
}: ConfirmDialogProps) {
  const content = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={styles.frame}
    >
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText color="muted" maxScale={MAX_SCALES.title} isCentered>
          {message}
        </AppText>
      </ScrollView>
      <View style={styles.buttons}>
        {alternative && <Button {...alternative} />}
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={onConfirm}
        />
        <Button variant="secondary" label="Cancel" onPress={onCancel} />
      </View>
    </View>
  );
  return (
    <ModalAlert
      show
      animatedValue={useReducedMotion() ? 1 : 0.94}
      onDismiss={onCancel}
      modalProps={{ 'aria-label': title }}
      customView={content}
      alertContainerStyle={styles.scrim}
      contentContainerStyle={styles.dialog}
      contentStyle={styles.frame}
      overlayStyle={styles.hidden}
      actionContainerStyle={styles.hidden}
    />
  );
}
