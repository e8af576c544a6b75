import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionRow,
  AppText,
  ConfirmDialog,
  RowGroup,
  Section,
  useAnnouncement,
} from '../../../libs/components';
import { resetJourney, useAppDispatch } from '../../../libs/redux';

const RESET_MESSAGE = 'Your journey has been reset.';

function ResetNotice() {
  const liveRegionProps = useAnnouncement(RESET_MESSAGE);
  return (
    <View {...liveRegionProps}>
      <AppText variant="caption" color="muted" isCentered>
        {RESET_MESSAGE}
      </AppText>
    </View>
  );
}

export function ResetSection() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'reset'>('idle');

  function confirmReset() {
    setStatus('idle');
    dispatch(resetJourney(() => setStatus('reset')));
  }

  return (
    <Section title="Your journey">
      <RowGroup>
        <ActionRow
          icon="trash"
          title="Reset journey"
          isDestructive
          onPress={() => setStatus('confirming')}
        />
      </RowGroup>
      {status === 'reset' && <ResetNotice />}
      {status === 'confirming' && (
        <ConfirmDialog
          title="Reset your journey?"
          message="This deletes your Rosary history, the prayers you have marked, your streaks and any Rosary in progress. Your settings are kept. It cannot be undone."
          confirmLabel="Reset"
          onConfirm={confirmReset}
          onCancel={() => setStatus('idle')}
        />
      )}
    </Section>
  );
}
