import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { AppConfig } from './config';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Device } from './device';
import type { FileExchange } from './fileExchange';
import type { Network } from './network';
import type { Recorder } from './recorder';
import type { Scheduler } from './scheduler';
import type { SecureStorage } from './secureStorage';
import type { ShareReceiver } from './shareReceiver';
import type { SqlDriver } from './sqlDriver';

/** Everything that the app needs from the phone. An entry point builds it and passes it to `App`. */
export interface Services {
  openDatabase(): Promise<SqlDriver>;
  scheduler: Scheduler;
  shareReceiver: ShareReceiver;
  recorder: Recorder;
  files: FileExchange;
  device: Device;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  billing: Billing;
  network: Network;
  secureStorage: SecureStorage;
  config: AppConfig;
}
