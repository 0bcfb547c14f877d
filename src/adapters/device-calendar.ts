// The package's root functions throw, and its class API can miss an event by id on iOS.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { getInstantMs } from '@/lib/booking-times';
import { type CalendarDate, DAY_MS, getDateInTimeZone } from '@/lib/calendar-date';
import type { CalendarEvent, StoredCalendarEvent } from '@/lib/calendar-export/calendar-event';
import type { DeviceCalendar } from '@/ports/device-calendar';

import { device } from './device';
import { createPermission } from './permission';

/** The codes of Android and iOS. */
const EVENT_NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];

/** Android stores an all-day event in UTC, and iOS in the phone's zone. */
function getAllDayTimeZone(): string {
  return Platform.OS === 'android' ? 'UTC' : device.getTimeZone();
}

/** Android needs two midnights. iOS takes every day that the interval touches. */
function getAllDayInterval(date: CalendarDate) {
  const timeZone = getAllDayTimeZone();
  const startsAtMs = getInstantMs(date, Platform.OS === 'android' ? '00:00' : '12:00', timeZone);
  return { startsAtMs, endsAtMs: Platform.OS === 'android' ? startsAtMs + DAY_MS : startsAtMs, timeZone };
}

function toNativeEvent({ title, location, notes, period }: CalendarEvent): Partial<Calendar.Event> {
  const { startsAtMs, endsAtMs, timeZone } = period.isAllDay ? getAllDayInterval(period.date) : period;
  return {
    title,
    location,
    notes,
    allDay: period.isAllDay,
    startDate: new Date(startsAtMs),
    endDate: new Date(endsAtMs),
    timeZone,
    endTimeZone: timeZone,
    availability: Calendar.Availability.BUSY,
  };
}

function fromNativeEvent(event: Calendar.Event): StoredCalendarEvent {
  const startsAtMs = new Date(event.startDate).getTime();
  return {
    id: event.id,
    systemCalendarId: event.calendarId,
    title: event.title,
    location: event.location ?? '',
    // Both platforms return null for empty notes, although the type says otherwise.
    notes: event.notes ?? '',
    period: event.allDay
      ? { isAllDay: true, date: getDateInTimeZone(startsAtMs, getAllDayTimeZone()) }
      : {
          isAllDay: false,
          startsAtMs,
          endsAtMs: new Date(event.endDate).getTime(),
          timeZone: event.timeZone,
        },
  };
}

export const deviceCalendar: DeviceCalendar = {
  permission: createPermission(
    Calendar.getCalendarPermissionsAsync,
    Calendar.requestCalendarPermissionsAsync,
  ),
  async listWritableCalendars() {
    const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    return calendars
      .filter((calendar) => calendar.allowsModifications)
      .map(({ id, title, source, color }) => ({ systemId: id, title, accountName: source.name, color }));
  },
  getEvent: (eventId) =>
    Calendar.getEventAsync(eventId).then(fromNativeEvent, (error: { code: string }) => {
      if (EVENT_NOT_FOUND_CODES.includes(error.code)) return null;
      throw error;
    }),
  async listEvents(systemCalendarId, startMs, endMs) {
    const events = await Calendar.getEventsAsync([systemCalendarId], new Date(startMs), new Date(endMs));
    return events.map(fromNativeEvent);
  },
  createEvent: (systemCalendarId, event) => Calendar.createEventAsync(systemCalendarId, toNativeEvent(event)),
  async updateEvent(eventId, event) {
    const { alarms, allDay } = await Calendar.getEventAsync(eventId);
    // An update without `alarms` removes those that the user added.
    const details = { ...toNativeEvent(event), alarms: alarms ?? [] };
    await Calendar.updateEventAsync(eventId, details);
    // On iOS the library assigns the dates before `allDay`, while the event still holds whole days only.
    if (Platform.OS === 'ios' && allDay && !details.allDay) await Calendar.updateEventAsync(eventId, details);
  },
  deleteEvent: (eventId) => Calendar.deleteEventAsync(eventId),
};
