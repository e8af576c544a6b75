import { RoseWindow } from '../RoseWindow/RoseWindow';

/** The gold rose window with a Latin cross, as on the app icon. */
export function AppLogo({ size }: { size: number }) {
  return <RoseWindow setId="glorious" mysteryId="crucifixion" size={size} />;
}
