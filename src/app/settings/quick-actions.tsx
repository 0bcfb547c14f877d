import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QUICK_ACTIONS } from '@/components/quick-actions/quick-actions';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { moveItem, toggleItem } from '@/lib/collections';
import { MAX_QUICK_ACTION_COUNT, QUICK_ACTION_IDS } from '@/lib/quick-actions';
import { useSettingState } from '@/state/settings';

export default function QuickActionSettingsScreen() {
  const [chosenIds, setChosenIds] = useSettingState('quickActionIds');
  const isFull = chosenIds.length >= MAX_QUICK_ACTION_COUNT;

  return (
    <Screen header={<ScreenHeader title="Quick actions" />}>
      <ScrollBody>
        <Text color="textSecondary">
          They’re the tiles on Home, and behind the lightning button everywhere else.
        </Text>
        <SectionHeader title="Yours" caption={`${chosenIds.length} of ${MAX_QUICK_ACTION_COUNT}`} />
        <RowGroup>
          {chosenIds.map((id, index) => {
            const { label, icon, color } = QUICK_ACTIONS[id];
            const controls = (
              <Row>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${label} up`}
                  variant="plain"
                  isDisabled={index === 0}
                  onPress={() => setChosenIds(moveItem(chosenIds, index, index - 1))}
                />
                <IconButton
                  icon="minus-circle"
                  label={`Remove ${label}`}
                  variant="plain"
                  onPress={() => setChosenIds(toggleItem(chosenIds, id))}
                />
              </Row>
            );
            return <ListRow key={id} icon={icon} iconColor={color} title={label} trailing={controls} />;
          })}
        </RowGroup>
        <SectionHeader title="More" caption={isFull ? 'Remove one to add another' : ''} />
        <RowGroup>
          {QUICK_ACTION_IDS.filter((id) => !chosenIds.includes(id)).map((id) => {
            const { label, icon, color } = QUICK_ACTIONS[id];
            const control = (
              <IconButton
                icon="plus-circle"
                label={`Include ${label}`}
                variant="plain"
                isDisabled={isFull}
                onPress={() => setChosenIds(toggleItem(chosenIds, id))}
              />
            );
            return <ListRow key={id} icon={icon} iconColor={color} title={label} trailing={control} />;
          })}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
