import { useState } from 'react';

import { formatShortDate } from '@/lib/date-format';
import type { OutreachLog, OutreachMethod } from '@/lib/outreach';
import { describeFollowUp } from '@/lib/venue-activity';
import { assertFeature } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { deleteOutreachLog, restoreOutreachLog, setOutreachReminder } from '@/services/outreach';
import type { VenueDetail } from '@/services/venues';
import { useAction } from '@/state/actions';
import { useToday } from '@/state/settings';
import { showToast } from '@/state/toast';

import { pickDateTime } from '../forms/pick-date-time';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { showActionMenu } from '../overlays/prompts';
import { NotificationNotice } from '../reminders/NotificationNotice';
import { RowGroup } from '../RowGroup';
import { SectionHeader } from '../SectionHeader';

const METHOD_STYLES: Record<OutreachMethod, { icon: IconName; label: string }> = {
  email: { icon: 'mail', label: 'E-mailed' },
  call: { icon: 'phone', label: 'Called' },
  text: { icon: 'message-circle', label: 'Texted' },
  visit: { icon: 'map-pin', label: 'Stopped by' },
};

const COLLAPSED_LOG_COUNT = 3;

async function removeLog(context: ServiceContext, log: OutreachLog) {
  await deleteOutreachLog(context, log);
  showToast({ message: 'Outreach deleted', undoChange: () => restoreOutreachLog(context, log) });
}

interface OutreachSectionProps {
  venue: VenueDetail;
  onLogOutreach: () => void;
}

export function OutreachSection({ venue, onLogOutreach }: OutreachSectionProps) {
  const { outreachLogs, outreachReminderDate } = venue;
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_LOG_COUNT);
  const today = useToday();

  const [changeReminder] = useAction(async (context) => {
    if (!outreachReminderDate) assertFeature(context, 'outreachReminders');
    const date = await pickDateTime(context, {
      title: 'Follow up on',
      mode: 'date',
      value: outreachReminderDate ?? today,
      isClearable: outreachReminderDate !== null,
    });
    if (date !== null) await setOutreachReminder(context, venue.id, date || null);
  });

  function describeLog(log: OutreachLog): string {
    return `${METHOD_STYLES[log.method].label} ${formatShortDate(log.date, today)}`;
  }

  const [openLog] = useAction((context, log: OutreachLog) =>
    showActionMenu(
      describeLog(log),
      [{ label: 'Delete', icon: 'trash-2', color: 'expense', onSelect: () => removeLog(context, log) }],
      log.note,
    ),
  );

  return (
    <>
      <SectionHeader
        title="Outreach"
        action={{
          label: outreachReminderDate ? describeFollowUp(outreachReminderDate, today) : 'Remind me',
          color: outreachReminderDate ? 'date' : 'accent',
          onPress: changeReminder,
        }}
      />
      {outreachReminderDate !== null && outreachReminderDate > today && <NotificationNotice />}
      <RowGroup>
        {outreachLogs.slice(0, visibleCount).map((log) => (
          <ListRow
            key={log.id}
            icon={METHOD_STYLES[log.method].icon}
            iconColor="date"
            title={log.note || describeLog(log)}
            subtitle={log.note && describeLog(log)}
            hasChevron={false}
            onPress={() => openLog(log)}
          />
        ))}
        {outreachLogs.length > visibleCount && (
          <ListRow
            icon="more-horizontal"
            iconColor="potential"
            title={`Show ${outreachLogs.length - visibleCount} earlier`}
            hasChevron={false}
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
        {outreachLogs.length === 0 && (
          <ListRow
            icon="send"
            iconColor="date"
            title="No outreach yet"
            subtitle="Log each call or e-mail, so nothing slips"
            onPress={onLogOutreach}
          />
        )}
      </RowGroup>
    </>
  );
}
