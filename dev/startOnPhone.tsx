import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { NativeDateTimePicker } from '@/components/DateTimePicker';
import { createExpoServices } from '@/services/expo/createExpoServices';

import { createDevConfig } from './devConfig';
import { createFakeBilling } from './fakeBilling';
import { DevMenu } from './menu/DevMenu';

const expoServices = createExpoServices();
const bundlerHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const services = {
  ...expoServices,
  DateTimePicker: NativeDateTimePicker,
  billing: createFakeBilling(expoServices.secureStorage),
  config: createDevConfig(bundlerHostname),
};

registerRootComponent(() => (
  <App services={services}>
    <DevMenu billing={services.billing} scheduler={services.scheduler} />
  </App>
));
