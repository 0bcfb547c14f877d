import type { DeviceCalendar } from '@/ports/device-calendar';

export function createFakeDeviceCalendar(): DeviceCalendar {
  return {};
}
