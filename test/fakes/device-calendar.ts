import type { StoredCalendarEvent } from '@/lib/calendar-export/calendar-event';
import type { DeviceCalendar } from '@/ports/device-calendar';
import { createSimulatedCalendar } from '@dev/stand-ins/simulated-calendar';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeDeviceCalendar extends DeviceCalendar {
  permission: FakePermission;
  /** A test can assign it, to act as the user's calendar app. */
  events: StoredCalendarEvent[];
}

export function createFakeDeviceCalendar(): FakeDeviceCalendar {
  const permission = createFakePermission('granted');
  const deviceCalendar: FakeDeviceCalendar = {
    ...createSimulatedCalendar(permission, {
      getValue: () => deviceCalendar.events,
      setValue(events) {
        deviceCalendar.events = events;
      },
    }),
    permission,
    events: [],
  };
  return deviceCalendar;
}
