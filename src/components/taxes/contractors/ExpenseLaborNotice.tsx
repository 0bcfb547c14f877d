import type { ContractorSummary } from '@/lib/taxes/contractors';
import { TAX_LINE_IDS_BY_ITEM } from '@/lib/taxes/schedule-c';
import { useFormatter } from '@/state/settings';
import { openTaxLine } from '@/state/taxes';

import { Notice } from '../../Notice';

interface ExpenseLaborNoticeProps {
  summary: ContractorSummary;
}

export function ExpenseLaborNotice({ summary: { year, expenseLaborCents } }: ExpenseLaborNoticeProps) {
  const { formatAmount } = useFormatter();
  if (expenseLaborCents === 0) return null;
  return (
    <Notice
      title={`${formatAmount(expenseLaborCents)} isn’t counted here`}
      message="You entered it as contract labor expenses. Check whether those people need a 1099 too."
      onPress={() => openTaxLine(year, TAX_LINE_IDS_BY_ITEM.contractLabor)}
    />
  );
}
