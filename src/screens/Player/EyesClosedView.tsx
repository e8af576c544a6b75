import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import {
  AppText,
  Glyph,
  ScalePressable,
  Screen,
  useAnnouncement,
  type GlyphName,
} from '../../../libs/components';
import {
  formatCount,
  formatDecade,
  formatPosition,
} from '../../../libs/core/stepLabels';
import {
  goToNextStep,
  goToPreviousStep,
  selectCurrentStep,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { useServices } from '../../hooks/useServices';
import { styles } from './EyesClosedView.styles';
import { TouchSurface } from './TouchSurface';

/** An accidental second touch would skip a bead unnoticed. */
const MIN_TOUCH_INTERVAL_MS = 600;

function DimButton({
  icon,
  label,
  onPress,
}: {
  icon: GlyphName;
  label: string;
  onPress(): void;
}) {
  return (
    <ScalePressable aria-label={label} onPress={onPress} style={styles.button}>
      <Glyph name={icon} size={18} color="dim" />
      <AppText variant="label" color="dim">
        {label}
      </AppText>
    </ScalePressable>
  );
}

export function EyesClosedView({
  handsFreeBar,
  onExit,
}: {
  handsFreeBar: ReactNode;
  onExit(): void;
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const lastTouchAt = useRef(-Infinity);
  const step = useAppSelector(selectCurrentStep);
  const liveRegionProps = useAnnouncement(step ? formatPosition(step) : '');

  // Android's back action leaves this mode, not the player.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onExit();
        }
      }),
    [navigation, onExit],
  );

  // An automatic step counts as a touch, so a tap just after it skips no bead.
  const isHandsFree = handsFreeBar !== null;
  useEffect(() => {
    if (isHandsFree) {
      lastTouchAt.current = clock.getTimestamp();
    }
  }, [clock, isHandsFree, step]);

  function runThrottled(action: () => void) {
    const timestamp = clock.getTimestamp();
    // The absolute value keeps touches working after the clock is set back.
    if (Math.abs(timestamp - lastTouchAt.current) >= MIN_TOUCH_INTERVAL_MS) {
      lastTouchAt.current = timestamp;
      action();
    }
  }

  const touchSurface = (
    <TouchSurface
      onTap={() =>
        runThrottled(() => dispatch(goToNextStep({ isEyesClosed: true })))
      }
    />
  );
  return (
    <Screen backdrop={touchSurface}>
      <StatusBar hidden />
      <View style={styles.topRow}>
        <DimButton
          icon="eye-outline"
          label="Exit eyes closed"
          onPress={onExit}
        />
      </View>
      {step && (
        <View
          testID="eyes-closed-status"
          accessible
          {...liveRegionProps}
          style={styles.status}
        >
          <AppText
            testID="step-title"
            variant="subheading"
            color="dim"
            isCentered
          >
            {step.title}
          </AppText>
          <AppText variant="numeral" color="dim" isCentered>
            {step.kind === 'hailMary' ? formatCount(step) : formatDecade(step)}
          </AppText>
        </View>
      )}
      {handsFreeBar}
      <View style={styles.bottomRow}>
        <DimButton
          icon="chevron-back"
          label="Back"
          onPress={() => runThrottled(() => dispatch(goToPreviousStep()))}
        />
      </View>
    </Screen>
  );
}
