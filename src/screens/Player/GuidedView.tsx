import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getMysterySet } from '../../../libs/common/content';
import type { SetId } from '../../../libs/common/types';
import {
  Button,
  Gradient,
  HeaderBar,
  IconButton,
  Screen,
  useContentSize,
  useTextScale,
} from '../../../libs/components';
import {
  goToNextStep,
  goToPreviousStep,
  selectIsOnFirstStep,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { glassColors } from '../../../libs/styles';
import { ReadingScale, useReadingScale } from '../../containers/ReadingScale';
import { computePlayerLayout } from './playerLayout';
import { ProgressLoop } from './ProgressLoop';
import { StepTextArea } from './StepTextArea';
import { styles } from './GuidedView.styles';

const GLOW_OPACITIES = [0.36, 0.2, 0];

function BackStepButton() {
  const dispatch = useAppDispatch();
  const isOnFirstStep = useAppSelector(selectIsOnFirstStep);
  return (
    <Button
      variant="secondary"
      leadingIcon="chevron-back"
      label="Back"
      disabled={isOnFirstStep}
      onPress={() => dispatch(goToPreviousStep())}
      style={styles.back}
    />
  );
}

interface GuidedViewProps {
  setId: SetId;
  handsFreeBar: ReactNode;
  isAutoScrolling: boolean;
  onClose(): void;
  onOpenOptions(): void;
}

export function GuidedView({
  setId,
  handsFreeBar,
  isAutoScrolling,
  onClose,
  onOpenOptions,
}: GuidedViewProps) {
  const dispatch = useAppDispatch();
  const hasBeadScripture = useAppSelector(
    state => state.settings.beadScripture,
  );
  const layout = computePlayerLayout({
    ...useContentSize(),
    fontScale: useTextScale(),
    readingScale: useReadingScale(),
    hasBeadScripture,
    hasHandsFreeBar: handsFreeBar !== null,
  });
  const advanceStep = () => dispatch(goToNextStep());
  const glow = (
    <Gradient
      shape="radial"
      color={glassColors[setId]}
      opacities={GLOW_OPACITIES}
      style={styles.glow}
    />
  );
  return (
    <Screen backdrop={glow}>
      <HeaderBar
        title={getMysterySet(setId).name}
        leading={<IconButton icon="close" label="Close" onPress={onClose} />}
        trailing={
          <IconButton
            icon="options-outline"
            label="Options"
            onPress={onOpenOptions}
          />
        }
      />
      <ProgressLoop layout={layout} />
      <ReadingScale>
        <StepTextArea
          layout={layout}
          hasBeadScripture={hasBeadScripture}
          isAutoScrolling={isAutoScrolling}
          onTap={advanceStep}
        />
      </ReadingScale>
      {handsFreeBar}
      <View style={styles.controls}>
        <BackStepButton />
        <Button
          trailingIcon="chevron-forward"
          label="Next"
          onPress={advanceStep}
          style={styles.next}
        />
      </View>
    </Screen>
  );
}
