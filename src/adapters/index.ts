import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ports } from '@/ports';

import { appIcons } from './app-icons';
import { backgroundTasks } from './background-tasks';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { dateTimePicker } from './date-time-picker';
import { device } from './device';
import { deviceCalendar } from './device-calendar';
import { documents } from './documents';
import { externalApps } from './external-apps';
import { filePicker } from './file-picker';
import { cacheFiles, dataFiles, photoFiles } from './file-store';
import { locator } from './locator';
import { mapAssets } from './map-assets';
import { notifier } from './notifier';
import { photoCapture } from './photo-capture';
import { secrets } from './secrets';
import { sqlite } from './sqlite';
import { textRecognizer } from './text-recognizer';

export const phonePorts: Ports = {
  appIcons,
  backgroundTasks,
  billing,
  cacheFiles,
  clipboard,
  crypto,
  dataFiles,
  dateTimePicker,
  device,
  deviceCalendar,
  documents,
  externalApps,
  filePicker,
  locator,
  mapAssets,
  notifier,
  photoCapture,
  photoFiles,
  preferences: AsyncStorage,
  secrets,
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  sqlite,
  textRecognizer,
};
