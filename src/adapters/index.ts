import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ports } from '@/ports';

import { billing } from './billing';
import { dateTimePicker } from './date-time-picker';
import { device } from './device';
import { externalApps } from './external-apps';
import { secrets } from './secrets';
import { sqlite } from './sqlite';

export const phonePorts: Ports = {
  billing,
  dateTimePicker,
  device,
  externalApps,
  preferences: AsyncStorage,
  secrets,
  sqlite,
};
