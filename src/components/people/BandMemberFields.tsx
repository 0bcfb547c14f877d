import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { BandFormValues, BandInput } from '@/lib/band';
import type { Person } from '@/lib/person';
import { openPersonPicker } from '@/state/people';
import { spacing } from '@/theme';

import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { FieldFrame } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

interface BandMemberFieldsProps {
  control: Control<BandFormValues, unknown, BandInput>;
}

export function BandMemberFields({ control }: BandMemberFieldsProps) {
  const { fields: members, append, remove } = useFieldArray({ control, name: 'members' });
  const isSplitEvenly = useWatch({ control, name: 'isSplitEvenly' });
  const membersError = useFormState({ control, name: 'members' }).errors.members;

  function addMember(person: Person) {
    if (members.some((member) => member.personId === person.id)) return;
    append({ personId: person.id, personName: person.name, shareBasisPoints: '' }, { shouldFocus: false });
  }

  return (
    <FieldFrame label="Everyone but you" errorMessage={membersError?.root?.message ?? membersError?.message}>
      <RowGroup>
        {members.map((member, index) => (
          <Row key={member.id} isWrapping>
            <View style={styles.name}>
              <ListRow leading={<Avatar name={member.personName} />} title={member.personName} />
            </View>
            <Row style={styles.controls}>
              {!isSplitEvenly && (
                <View style={styles.percent}>
                  <TextField
                    control={control}
                    name={`members.${index}.shareBasisPoints`}
                    label={`Percent for ${member.personName}`}
                    isLabelHidden
                    content="decimal"
                    placeholder="0"
                    suffix="%"
                  />
                </View>
              )}
              <IconButton
                icon="x"
                label={`Remove ${member.personName}`}
                variant="plain"
                onPress={() => remove(index)}
              />
            </Row>
          </Row>
        ))}
        <ListRow
          icon="user-plus"
          iconColor="person"
          title="Add a member"
          onPress={() => openPersonPicker(addMember)}
        />
      </RowGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 120 },
  controls: { marginRight: -spacing.md },
  percent: { width: 92, paddingVertical: spacing.sm },
});
