import { Platform } from 'react-native';
import type { Services } from '../../common/ports';
import { AndroidTimePicker } from './AndroidTimePicker';
import { IosTimePicker } from './IosTimePicker';

export const TimePicker: Services['TimePicker'] =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
