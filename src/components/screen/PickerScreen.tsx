import type { ComponentProps, ReactElement } from 'react';

import type { PagedQuery } from '@/state/queries';
import type { ResultChannel } from '@/state/route-results';

import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { RowGroup } from '../RowGroup';
import { SearchBox } from '../SearchBox';
import { StateMessage } from '../StateMessage';
import { goBack } from './navigation';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Closes a picker and hands `result` to the screen that opened it. A second tap does nothing. */
export function returnResult<Result>(channel: ResultChannel<Result>, resultKey: string, result: Result) {
  if (!channel.hasReceiver(resultKey)) return;
  goBack();
  channel.sendResult(resultKey, result);
}

interface PickerScreenProps<Item> {
  title: string;
  search: ComponentProps<typeof SearchBox>;
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Displayed when there are no records at all. */
  emptyMessage: ComponentProps<typeof StateMessage>;
  createAction?: { title: string; onPress: () => void };
}

/** A searchable list from which the user chooses one record. */
export function PickerScreen<Item extends { id: string }>(props: PickerScreenProps<Item>) {
  const { title, search, query, renderItem, emptyMessage, createAction } = props;
  return (
    <Screen header={<ScreenHeader title={title} isModal />}>
      <PagedList
        isGrouped
        query={query}
        renderItem={renderItem}
        header={
          <>
            <SearchBox {...search} />
            <RowGroup>{createAction && <ListRow icon="plus" {...createAction} />}</RowGroup>
          </>
        }
        emptyState={
          search.value.trim() === '' ? (
            <StateMessage {...emptyMessage} />
          ) : (
            <StateMessage
              icon="search"
              color="potential"
              title="No matches"
              message={
                createAction
                  ? 'Check the spelling, or add it above.'
                  : 'Check the spelling, or try fewer words.'
              }
            />
          )
        }
      />
    </Screen>
  );
}
