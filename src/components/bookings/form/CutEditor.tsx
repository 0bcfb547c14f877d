import { StyleSheet } from 'react-native';

import { describeCutBasis } from '@/lib/cuts';
import { MASKED_AMOUNT } from '@/lib/formatter';
import type { LineupRow } from '@/lib/lineup-form';
import { formatAmountInput, parsePercentBasisPoints } from '@/lib/money';
import { useFormatter, useSetting } from '@/state/settings';
import { spacing } from '@/theme';

import type { BookingFieldsProps } from './booking-form-props';
import { Avatar } from '../../Avatar';
import { Chip } from '../../Chip';
import { Column, Row } from '../../Flex';
import { AmountField } from '../../forms/AmountField';
import { FieldRow } from '../../forms/FieldRow';
import { TextField } from '../../forms/TextField';
import { Icon } from '../../Icon';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

interface CutEditorProps extends BookingFieldsProps {
  index: number;
  row: LineupRow;
  /** The cut at the form's current pay. */
  amountCents: number;
  isSplitEvenly: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onSubstitute: () => void;
  onRemove: () => void;
}

/** One player of the lineup. Typing a percent makes the cut follow the pay; typing an amount fixes it. */
export function CutEditor(props: CutEditorProps) {
  const { form, index, row, amountCents, isSplitEvenly, isExpanded, onToggle, onSubstitute, onRemove } =
    props;
  const { control, setValue } = form;
  const amount = useFormatter().formatAmount(amountCents);
  const amountPlaceholder = useSetting('isPrivacyModeOn') ? MASKED_AMOUNT : formatAmountInput(amountCents);
  const basis = describeCutBasis(
    { isManual: row.isManual, shareBasisPoints: parsePercentBasisPoints(row.shareBasisPoints) ?? 0 },
    isSplitEvenly,
  );
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';

  function followPay() {
    setValue(`lineup.${index}.isManual`, false, { shouldDirty: true });
    setValue(`lineup.${index}.amountCents`, '', { shouldValidate: true });
  }

  return (
    <>
      <Touchable
        aria-label={`${row.personName}, ${basis}, ${amount}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
      >
        <ListRow
          leading={<Avatar name={row.personName} />}
          title={row.personName}
          subtitle={basis}
          value={amount}
          valueColor="person"
          trailing={<Icon name={row.isManual ? 'lock' : disclosureIcon} color="textSecondary" size={16} />}
        />
      </Touchable>
      {isExpanded && (
        <Column gap="xs" style={styles.editor}>
          <FieldRow>
            {!isSplitEvenly && (
              <TextField
                control={control}
                name={`lineup.${index}.shareBasisPoints`}
                label="Percent"
                content="decimal"
                placeholder="0"
                suffix="%"
                onEdited={followPay}
              />
            )}
            <AmountField
              control={control}
              name={`lineup.${index}.amountCents`}
              label="Fixed amount"
              placeholder={amountPlaceholder}
              onEdited={(text) => setValue(`lineup.${index}.isManual`, text.trim() !== '')}
            />
          </FieldRow>
          <Row isWrapping style={styles.actions}>
            {row.isManual && (
              <Chip
                label={isSplitEvenly ? 'Back to even split' : 'Back to percent'}
                icon="unlock"
                onPress={followPay}
              />
            )}
            {!row.hasPayments && <Chip label="Sub" icon="repeat" onPress={onSubstitute} />}
            {!row.hasPayments && <Chip label="Remove" icon="x" onPress={onRemove} />}
          </Row>
          {row.hasPayments && (
            <Text variant="caption">You’ve paid them for this gig, so they stay in the lineup.</Text>
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.sm },
  actions: { columnGap: spacing.sm },
});
