import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { toggleItem } from '@/lib/collections';
import type { PasteFormValues, PasteInput } from '@/lib/setlists/paste/paste-form';
import { listNewSongs, type MatchedLine } from '@/lib/setlists/paste/song-matching';
import { joinParts } from '@/lib/text';
import { toListQuery } from '@/state/queries';
import { usePastePreview, useSuggestedSetlistName } from '@/state/setlists';
import { useHasFeature } from '@/state/tier';
import { spacing } from '@/theme';

import { Button } from '../../Button';
import { SwitchField } from '../../forms/SwitchField';
import { TextField } from '../../forms/TextField';
import type { RecordForm } from '../../forms/use-record-form';
import { Notice } from '../../Notice';
import { PagedList } from '../../PagedList';
import { RowGroup } from '../../RowGroup';
import { Screen } from '../../screen/Screen';
import { ScreenHeader } from '../../screen/ScreenHeader';
import { useAndroidBack } from '../../screen/use-android-back';
import { SectionHeader } from '../../SectionHeader';
import { SongRow } from '../../songs/SongRow';
import { TuningField } from '../../songs/TuningField';
import { Text } from '../../Text';

const NEW_STATUS = { label: 'New', color: 'date' } as const;
const MATCHED_STATUS = { label: 'Matched', color: 'income' } as const;

interface PastePreviewProps {
  form: RecordForm<PasteFormValues, PasteInput>;
  list: PasteInput['list'];
  bookingId?: string;
  onEditText: () => void;
}

export function PastePreview({ form, list, bookingId, onEditText }: PastePreviewProps) {
  const { control } = form;
  const hasFeature = useHasFeature('setlists');
  const { data: suggestedName } = useSuggestedSetlistName(bookingId);
  const { field: skippedLineIds } = useController({ control, name: 'skippedLineIds' });
  const query = toListQuery(
    usePastePreview({ list, isArtistFirst: useWatch({ control, name: 'isArtistFirst' }) }),
  );
  const checkedLines = query.items.filter((line) => !skippedLineIds.value.includes(line.id));
  const matchedCount = checkedLines.filter((line) => !line.isNew).length;
  const newCount = listNewSongs(checkedLines).length;
  useAndroidBack(onEditText);

  function importSongs(destination: PasteInput['destination']) {
    form.setValue('destination', destination);
    void form.submitForm();
  }

  function renderLine(line: MatchedLine) {
    const sectionName = line.isFirstInSection && list.sections[line.sectionIndex]?.name;
    return (
      <>
        {sectionName ? (
          <Text variant="cardTitle" color="song" role="heading" style={styles.sectionName}>
            {sectionName}
          </Text>
        ) : null}
        <SongRow
          song={line.song}
          status={line.isNew ? NEW_STATUS : MATCHED_STATUS}
          isChecked={!skippedLineIds.value.includes(line.id)}
          onPress={() => skippedLineIds.onChange(toggleItem(skippedLineIds.value, line.id))}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Check your list" isModal />}
      footer={
        <>
          <Button
            label="Songs only"
            accessibilityLabel="Add songs only, without a setlist"
            variant="secondary"
            onPress={() => importSongs('library')}
          />
          <Button
            label="Create setlist"
            icon={hasFeature ? undefined : 'lock'}
            isFlexible
            isBusy={form.isSaving}
            onPress={() => importSongs('setlist')}
          />
        </>
      }
    >
      <PagedList
        isGrouped
        query={query}
        header={
          <>
            {!hasFeature && (
              <Notice
                icon="lock"
                title="Setlists come with Premium"
                message="“Songs only” adds these to your library for free."
              />
            )}
            <TextField
              control={control}
              name="name"
              label="Setlist name"
              placeholder={list.listName ?? suggestedName}
            />
            <TuningField control={control} name="tuning" label="Tuning for new songs" />
            <RowGroup>
              <SwitchField
                control={control}
                name="isArtistFirst"
                label="Artist comes first"
                hint="For a list written “Artist - Title”"
                icon="repeat"
                iconColor="person"
              />
            </RowGroup>
            <SectionHeader
              title={joinParts([matchedCount > 0 && `${matchedCount} matched`, `${newCount} new`])}
              action={{ label: 'Edit text', onPress: onEditText }}
            />
          </>
        }
        renderItem={renderLine}
        emptyState={null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionName: { paddingTop: spacing.md },
});
