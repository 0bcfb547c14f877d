import type { DeviceCalendar } from '@/ports/device-calendar';

export const deviceCalendar: DeviceCalendar = {};
