import type { Services } from '../services';
import { createExpoBilling } from './expoBilling';
import { readAppConfig } from './expoConfig';
import { createExpoDevice } from './expoDevice';
import { createExpoFileExchange } from './expoFileExchange';
import { createExpoNetwork } from './expoNetwork';
import { createExpoRecorder } from './expoRecorder';
import { createExpoScheduler } from './expoScheduler';
import { createExpoSecureStorage } from './expoSecureStorage';
import { createExpoShareReceiver } from './expoShareReceiver';
import { openExpoSqlDriver } from './expoSqlDriver';
import { deleteTemporaryFiles } from './temporaryFiles';

/** Builds the phone's real services. Call it once per process. */
export function createExpoServices(): Omit<Services, 'DateTimePicker'> {
  deleteTemporaryFiles();
  return {
    openDatabase: openExpoSqlDriver,
    scheduler: createExpoScheduler(),
    shareReceiver: createExpoShareReceiver(),
    recorder: createExpoRecorder(),
    files: createExpoFileExchange(),
    device: createExpoDevice(),
    billing: createExpoBilling(),
    network: createExpoNetwork(),
    secureStorage: createExpoSecureStorage(),
    config: readAppConfig(),
  };
}
