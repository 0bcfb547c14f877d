import type { CalendarDate } from './calendar-date';
import { formatRelativeDate } from './date-format';
import { joinParts } from './text';
import type { Venue, VenueSummary } from './venue';

export function isFollowUpDue({ outreachReminderDate }: Venue, today: CalendarDate): boolean {
  return outreachReminderDate !== null && outreachReminderDate <= today;
}

/** "Follow up today", also when it is overdue, or "Follow up Jun 18". */
export function describeFollowUp(reminderDate: CalendarDate, today: CalendarDate): string {
  return `Follow up ${formatRelativeDate(reminderDate < today ? today : reminderDate, today)}`;
}

/** The one line that tells where things stand with a venue, most urgent fact first. */
export function describeVenueActivity(venue: VenueSummary, today: CalendarDate): string {
  const { outreachReminderDate, lastOutreachDate, nextBookingDate, lastCompletedDate } = venue;
  const playedCount = venue.completedBookingCount > 0 && `${venue.completedBookingCount} played`;
  const lastOutreach = lastOutreachDate && formatRelativeDate(lastOutreachDate, today);

  if (outreachReminderDate && (isFollowUpDue(venue, today) || !nextBookingDate)) {
    return joinParts([
      describeFollowUp(outreachReminderDate, today),
      lastOutreach && `in touch ${lastOutreach}`,
    ]);
  }
  if (nextBookingDate)
    return joinParts([`Next gig ${formatRelativeDate(nextBookingDate, today)}`, playedCount]);
  if (lastCompletedDate && lastCompletedDate > (lastOutreachDate ?? '')) {
    return joinParts([`Last played ${formatRelativeDate(lastCompletedDate, today)}`, playedCount]);
  }
  return lastOutreach ? joinParts([`In touch ${lastOutreach}`, playedCount]) : 'No outreach yet';
}
