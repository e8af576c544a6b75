import { useState } from 'react';
import { View } from 'react-native';
import type { TimePickerProps } from '../../libs/common/ports';
import type { TimeOfDay } from '../../libs/common/types';
import {
  AppText,
  Button,
  Card,
  IconButton,
  SegmentPicker,
  Sheet,
} from '../../libs/components';
import { styles } from './PreviewTimePicker.styles';

const PERIOD_LABELS = { am: 'AM', pm: 'PM' };
const MINUTE_STEP = 5;

interface StepperProps {
  unit: string;
  text: string;
  onStep(direction: 1 | -1): void;
}

function Stepper({ unit, text, onStep }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-up"
        color="gold"
        label={`Later ${unit}`}
        onPress={() => onStep(1)}
      />
      <AppText variant="display">{text}</AppText>
      <IconButton
        icon="chevron-down"
        color="gold"
        label={`Earlier ${unit}`}
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

function TimeFields({
  time,
  onChange,
}: {
  time: TimeOfDay;
  onChange(time: TimeOfDay): void;
}) {
  const { hour, minute } = time;
  return (
    <>
      <Card style={styles.steppers}>
        <Stepper
          unit="hour"
          text={String(hour % 12 || 12)}
          onStep={direction =>
            onChange({ hour: (hour + direction + 24) % 24, minute })
          }
        />
        <AppText variant="display">:</AppText>
        <Stepper
          unit="minute"
          text={String(minute).padStart(2, '0')}
          onStep={direction =>
            onChange({
              hour,
              minute: (minute + direction * MINUTE_STEP + 60) % 60,
            })
          }
        />
      </Card>
      <SegmentPicker
        label="Morning or evening"
        optionLabels={PERIOD_LABELS}
        value={hour < 12 ? 'am' : 'pm'}
        onValueChange={period =>
          onChange({ hour: (hour % 12) + (period === 'pm' ? 12 : 0), minute })
        }
      />
    </>
  );
}

export function PreviewTimePicker({
  time,
  onConfirm,
  renderTrigger,
}: TimePickerProps) {
  const [draft, setDraft] = useState<TimeOfDay | null>(null);

  function confirmTime(confirmedTime: TimeOfDay) {
    setDraft(null);
    onConfirm(confirmedTime);
  }

  return (
    <>
      {renderTrigger(() => setDraft(time))}
      {draft && (
        <Sheet title="Reminder time" onClose={() => setDraft(null)}>
          <TimeFields time={draft} onChange={setDraft} />
          <Button label="Done" onPress={() => confirmTime(draft)} />
        </Sheet>
      )}
    </>
  );
}
