/* eslint-disable @typescript-eslint/no-require-imports -- each branch imports modules that throw on the other platform */
import 'react-native-get-random-values';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/startInBrowser');
else require('./startOnPhone');
