import { View } from 'react-native';
import {
  BeadChain,
  computeLoopLayout,
  useContentSize,
} from '../../../libs/components';
import { spacing } from '../../../libs/styles';
import { INSTRUCTIONS } from './instructions';
import { NumberBadge } from './NumberBadge';
import { styles } from './LabeledLoop.styles';

const MAX_LOOP_WIDTH = 380;
const LOOP_HEIGHT = 210;

export function LabeledLoop() {
  const width = Math.min(
    MAX_LOOP_WIDTH,
    useContentSize().width - 2 * spacing.gutter,
  );
  const layout = computeLoopLayout(width, LOOP_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label="A rosary: a crucifix and five beads lead to a medal, which joins a loop of five decades."
      style={styles.diagram}
    >
      <BeadChain layout={layout} litCount={layout.nodes.length} />
      {INSTRUCTIONS.map(({ nodeIndex, labelOffset }, index) => {
        const { x, y } = layout.nodes[nodeIndex];
        return (
          <View
            key={nodeIndex}
            style={[
              styles.labelAnchor,
              { left: x + labelOffset.x, top: y + labelOffset.y },
            ]}
          >
            <NumberBadge value={index + 1} />
          </View>
        );
      })}
    </View>
  );
}
