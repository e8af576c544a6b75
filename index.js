import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { clock } from './libs/device/clock';
import { haptics } from './libs/device/haptics';
import { setKeepAwake } from './libs/device/keepAwake';
import {
  registerReminderBackgroundHandler,
  reminders,
} from './libs/device/reminders';
import { hideSplash } from './libs/device/splash';
import { TimePicker } from './libs/device/TimePicker';
import { useFontScale } from './libs/device/useFontScale';
import { createRepositories } from './libs/storage/createRepositories';

// Android also evaluates this file to deliver a reminder in the background, so
// nothing here may access storage.

/** @type {import('./libs/common/ports').Services} */
const services = {
  repositories: createRepositories(createAsyncStorage('rosa-aurea')),
  reminders,
  haptics,
  clock,
  setKeepAwake,
  hideSplash,
  useFontScale,
  TimePicker,
};

function Root() {
  return <App services={services} />;
}

registerReminderBackgroundHandler();
AppRegistry.registerComponent(appName, () => Root);
