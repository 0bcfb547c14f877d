import { beforeEach, describe, expect, test } from 'vitest';

import { type CalendarField } from '@/lib/booking';
import { SHARED_CALENDAR } from '@dev/stand-ins/simulated-calendar';
import { createTestContext, type TestContext } from '@test/test-context';
import { chooseCalendar } from '@test/travel-factories';

import { getCalendarOptions, getDefaultCalendarChoice, saveCalendarSelection } from './chosen-calendars';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('new gigs', () => {
  function saveSelection(fields: CalendarField[], isDefault?: boolean) {
    return saveCalendarSelection(context, { calendar: SHARED_CALENDAR, fields, isDefault });
  }

  test('go to no calendar after a single export', async () => {
    await saveSelection(['times']);

    expect((await getDefaultCalendarChoice(context)).calendarId).toBeNull();
  });

  test('are offered the calendar that was chosen last', async () => {
    await chooseCalendar(context);
    context.ports.device.nowMs += 1;
    await saveSelection(['times']);

    expect((await getCalendarOptions(context, null)).suggestedCalendar).toMatchObject(SHARED_CALENDAR);
  });

  test('keep their default when one gig also exports its pay', async () => {
    const defaultChoice = await saveSelection(['times'], true);

    await saveSelection(['times', 'pay']);

    expect(await getDefaultCalendarChoice(context)).toEqual(defaultChoice);
  });

  test('go to no calendar once the default is switched off', async () => {
    await saveSelection(['times'], true);

    await saveSelection(['times'], false);

    expect((await getDefaultCalendarChoice(context)).calendarId).toBeNull();
  });

  test('go to no calendar once access is withdrawn', async () => {
    await saveSelection(['times'], true);

    context.ports.deviceCalendar.permission.status = 'denied';

    expect((await getDefaultCalendarChoice(context)).calendarId).toBeNull();
  });
});
