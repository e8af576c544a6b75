import { AppText, Card, Sheet } from '../../libs/components';
import { ReadingScale } from './ReadingScale';
import { TextSizePicker } from './TextSizePicker';

export function TextSizeSheet({ onClose }: { onClose(): void }) {
  return (
    <Sheet title="Text size" onClose={onClose}>
      <Card>
        <ReadingScale>
          <AppText variant="prayer" isCentered>
            Hail Mary, full of grace
          </AppText>
        </ReadingScale>
      </Card>
      <TextSizePicker />
    </Sheet>
  );
}
