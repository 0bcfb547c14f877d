import { AttentionRow } from '@/components/home/AttentionRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { useAttentionItems } from '@/state/attention';
import { toListQuery } from '@/state/queries';

export default function AttentionScreen() {
  return (
    <Screen header={<ScreenHeader title="Needs attention" />}>
      <PagedList
        isGrouped
        query={toListQuery(useAttentionItems())}
        renderItem={(item) => <AttentionRow item={item} />}
        emptyState={
          <StateMessage
            icon="check-circle"
            color="income"
            title="All caught up"
            message="Follow-ups, gigs to wrap up and late payments show up here."
          />
        }
      />
    </Screen>
  );
}
