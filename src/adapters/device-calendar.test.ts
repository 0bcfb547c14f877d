import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import type { CalendarEvent } from '@/lib/calendar-export/calendar-event';

import { deviceCalendar } from './device-calendar';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('./device', () => ({ device: { getTimeZone: () => 'Pacific/Auckland' } }));
vi.mock('expo-calendar/legacy', () => ({
  Availability: { BUSY: 'busy' },
  getCalendarPermissionsAsync: vi.fn(),
  requestCalendarPermissionsAsync: vi.fn(),
  createEventAsync: vi.fn(),
  getEventAsync: vi.fn(),
  updateEventAsync: vi.fn(),
}));

const ALL_DAY_EVENT: CalendarEvent = {
  title: 'Gig',
  location: '',
  notes: '',
  period: { isAllDay: true, date: '2027-03-01' },
};

beforeEach(() => void vi.resetAllMocks());

test.each([
  ['android', 'UTC', '2027-03-01T00:00Z', '2027-03-02T00:00Z'],
  ['ios', 'Pacific/Auckland', '2027-03-01T12:00+13:00', '2027-03-01T12:00+13:00'],
] as const)('an all-day event on %s lies on its date in %s', async (platform, timeZone, start, end) => {
  Platform.OS = platform;

  await deviceCalendar.createEvent('1', ALL_DAY_EVENT);

  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    '1',
    expect.objectContaining({ timeZone, startDate: new Date(start), endDate: new Date(end) }),
  );
});

test('an update keeps the alarms that the user added', async () => {
  const alarms = [{ relativeOffset: -30 }];
  vi.mocked(Calendar.getEventAsync, { partial: true }).mockResolvedValue({ alarms, allDay: true });

  await deviceCalendar.updateEvent('7', ALL_DAY_EVENT);

  expect(Calendar.updateEventAsync).toHaveBeenCalledWith('7', expect.objectContaining({ alarms }));
});

test.each(['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'])('%s means a deleted event', async (code) => {
  vi.mocked(Calendar.getEventAsync).mockRejectedValue({ code });

  expect(await deviceCalendar.getEvent('7')).toBeNull();
});

test('another error does not mean a deleted event', async () => {
  vi.mocked(Calendar.getEventAsync).mockRejectedValue({ code: 'E_MISSING_PERMISSIONS' });

  await expect(deviceCalendar.getEvent('7')).rejects.toEqual({ code: 'E_MISSING_PERMISSIONS' });
});
