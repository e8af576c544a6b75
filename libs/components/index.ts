export { ActionRow } from './ActionRow/ActionRow';
export { AppLogo } from './AppLogo/AppLogo';
export { AppText } from './AppText/AppText';
export {
  TextScaleContext,
  useIsLargeText,
  useTextScale,
} from './AppText/TextScaleContext';
export { Banner } from './Banner/Banner';
export { BeadChain } from './BeadLoop/BeadChain';
export { BeadLoop } from './BeadLoop/BeadLoop';
export { computeLoopLayout, type LoopLayout } from './BeadLoop/geometry';
export { Button } from './Button/Button';
export { Card } from './Card/Card';
export { Chip } from './Chip/Chip';
export { ConfirmDialog } from './ConfirmDialog/ConfirmDialog';
export { Divider } from './Divider/Divider';
export { EmblemDisc } from './EmblemDisc/EmblemDisc';
export { EmptyState, type EmptyStateProps } from './EmptyState/EmptyState';
export {
  FadingScrollView,
  type FadingScrollViewHandle,
} from './FadingScrollView/FadingScrollView';
export { Glyph, type GlyphName } from './Glyph/Glyph';
export { Gradient } from './Gradient/Gradient';
export { HeaderBar } from './HeaderBar/HeaderBar';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useContentSize } from './hooks/useContentSize';
export { useHasElapsed } from './hooks/useHasElapsed';
export { useMotionDuration } from './hooks/useMotionDuration';
export { IconButton } from './IconButton/IconButton';
export { PrayerText } from './PrayerText/PrayerText';
export { RoseWindow } from './RoseWindow/RoseWindow';
export { Row } from './Row/Row';
export { RowGroup, RowGroupItem } from './RowGroup/RowGroup';
export { ScalePressable } from './ScalePressable/ScalePressable';
export { Screen } from './Screen/Screen';
export { ScreenTitle } from './ScreenTitle/ScreenTitle';
export { ScrollContent } from './ScrollContent/ScrollContent';
export { Section } from './Section/Section';
export { SegmentPicker } from './SegmentPicker/SegmentPicker';
export { Sheet } from './Sheet/Sheet';
export { Statistic } from './Statistic/Statistic';
export { SwipeToDelete } from './SwipeToDelete/SwipeToDelete';
export { SwitchRow } from './SwitchRow/SwitchRow';
export { TextButton } from './TextButton/TextButton';
