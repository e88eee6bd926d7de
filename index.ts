import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { NativeDateTimePicker } from '@/components/DateTimePicker';
import { createExpoServices } from '@/services/expo/createExpoServices';

const services = { ...createExpoServices(), DateTimePicker: NativeDateTimePicker };

registerRootComponent(() => createElement(App, { services }));
