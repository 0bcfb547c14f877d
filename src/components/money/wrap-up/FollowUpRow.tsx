import { useController } from 'react-hook-form';

import { FOLLOW_UP_PRESETS } from '@/lib/outreach';
import { useHasFeature } from '@/state/tier';

import type { WrapUpFieldsProps } from './wrap-up-props';
import { ListRow } from '../../ListRow';
import { LockedRow } from '../../LockedRow';
import { showMenu } from '../../overlays/prompts';
import { NotificationNotice } from '../../reminders/NotificationNotice';
import { RowGroup } from '../../RowGroup';

const TITLE = 'Ask for the next date';

export function FollowUpRow({ form: { control } }: Pick<WrapUpFieldsProps, 'form'>) {
  const { field } = useController({ control, name: 'reminderDays' });
  if (!useHasFeature('outreachReminders')) return <LockedRow feature="outreachReminders" title={TITLE} />;

  async function chooseDays() {
    const dayCountText = await showMenu({
      title: 'Remind me in',
      options: FOLLOW_UP_PRESETS,
      selectedValue: field.value,
    });
    if (dayCountText !== null) field.onChange(dayCountText);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="bell"
          iconColor="date"
          title={TITLE}
          subtitle={field.value ? `Remind me in ${field.value} days` : 'No reminder'}
          onPress={chooseDays}
        />
      </RowGroup>
      {field.value !== '' && <NotificationNotice />}
    </>
  );
}
