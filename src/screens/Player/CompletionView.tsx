import { useMemo } from 'react';
import { View } from 'react-native';
import type { CompletedSession } from '../../../libs/common/types';
import {
  BeadChain,
  computeLoopLayout,
  Gradient,
  Screen,
  ScrollContent,
  useContentSize,
  useTextScale,
} from '../../../libs/components';
import { colors, spacing } from '../../../libs/styles';
import { CompletionCard } from './CompletionCard';
import { styles } from './CompletionView.styles';

const GLOW_OPACITIES = [0.2, 0.09, 0];
const MAX_LOOP_HEIGHT = 208;
const LOOP_HEIGHT_RATIO = 0.27;
const LOOP_ASPECT_RATIO = 1.8;

export function CompletionView({
  session,
  onDone,
}: {
  session: CompletedSession;
  onDone(): void;
}) {
  const { width, height } = useContentSize();
  const textScale = useTextScale();
  const loopLayout = useMemo(() => {
    const loopHeight = Math.min(
      MAX_LOOP_HEIGHT,
      (height * LOOP_HEIGHT_RATIO) / textScale,
    );
    const loopWidth = Math.min(
      width - 2 * spacing.gutter,
      loopHeight * LOOP_ASPECT_RATIO,
    );
    return computeLoopLayout(loopWidth, loopHeight);
  }, [width, height, textScale]);
  const glow = (
    <Gradient
      shape="radial"
      color={colors.gold}
      opacities={GLOW_OPACITIES}
      style={styles.glow}
    />
  );
  return (
    <Screen backdrop={glow}>
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.loop}>
          <BeadChain layout={loopLayout} litCount={loopLayout.nodes.length} />
        </View>
        <CompletionCard session={session} onDone={onDone} />
      </ScrollContent>
    </Screen>
  );
}
