import { StyleSheet } from 'react-native';

import type { Contractor } from '@/lib/taxes/contractors';
import { openPerson } from '@/state/people';
import { useFormatter } from '@/state/settings';
import { openTaxIdForm } from '@/state/taxes';
import { spacing } from '@/theme';

import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Column, Row } from '../../Flex';
import { showActionMenu } from '../../overlays/prompts';
import { SplitRow } from '../../SplitRow';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

function openContractorMenu({ id, name, maskedTaxId }: Contractor) {
  return showActionMenu(name, [
    {
      label: maskedTaxId ? 'Change tax ID' : 'Add tax ID',
      icon: 'shield',
      color: 'person',
      onSelect: () => openTaxIdForm(id),
    },
    { label: 'See gigs and payments', icon: 'calendar', color: 'date', onSelect: () => openPerson(id) },
  ]);
}

interface ContractorRowProps {
  contractor: Contractor;
}

export function ContractorRow({ contractor }: ContractorRowProps) {
  const { formatAmount } = useFormatter();
  const { name, paidCents, processorCents, meetsThreshold, maskedTaxId } = contractor;
  return (
    <Touchable onPress={() => openContractorMenu(contractor)} style={styles.row}>
      <Avatar name={name} />
      <Column isFlexible gap="xs">
        <SplitRow
          end={
            <Text variant="cardTitle" color="person">
              {formatAmount(paidCents)}
            </Text>
          }
        >
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
        </SplitRow>
        {processorCents !== 0 && (
          <Text variant="caption">{`${formatAmount(processorCents)} of it by card or app`}</Text>
        )}
        <Row isWrapping gap="xs">
          {meetsThreshold && <Badge label="1099 threshold" color="date" icon="flag" />}
          {maskedTaxId ? (
            <Badge label={maskedTaxId} color="income" icon="shield" />
          ) : (
            <Badge label="No tax ID" color={meetsThreshold ? 'expense' : 'potential'} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
