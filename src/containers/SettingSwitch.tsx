import { SwitchRow } from '../../libs/components';
import {
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '../../libs/redux';

const SWITCHES = {
  includeFatima: { title: 'Include the Fatima Prayer', icon: 'rosary' },
  beadScripture: { title: 'Scripture on each bead', icon: 'book' },
  haptics: { title: 'Haptic feedback', icon: 'pulse' },
} as const;

interface SettingSwitchProps {
  name: keyof typeof SWITCHES;
  caption?: string;
}

export function SettingSwitch({ name, caption }: SettingSwitchProps) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.settings[name]);
  return (
    <SwitchRow
      {...SWITCHES[name]}
      caption={caption}
      value={value}
      onValueChange={isEnabled =>
        dispatch(updateSettings({ [name]: isEnabled }))
      }
    />
  );
}
