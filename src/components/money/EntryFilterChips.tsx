import { formatDate } from '@/lib/date-format';
import { type EntryFilter, EXPENSE_CATEGORY_LABELS, MONEY_ENTRY_KIND_LABELS } from '@/lib/money-entry';

import { Chip } from '../Chip';
import { ChipScroller } from '../ChipScroller';
import { listOptions } from '../options';
import { showMenu } from '../overlays/prompts';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  ...listOptions({ ...MONEY_ENTRY_KIND_LABELS, expense: 'Expenses' }),
];

interface EntryFilterChipsProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function EntryFilterChips({ filter, onChange }: EntryFilterChipsProps) {
  const { kind, category, month } = filter;

  async function chooseCategory() {
    onChange({
      ...filter,
      category: await showMenu({ title: 'Category', options: listOptions(EXPENSE_CATEGORY_LABELS) }),
    });
  }

  return (
    <>
      <ChipScroller>
        {KIND_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === kind}
            onPress={() => onChange({ month, kind: value, category: null })}
          />
        ))}
      </ChipScroller>
      {(month !== null || kind === 'expense') && (
        <ChipScroller>
          {month !== null && (
            <Chip
              label={`${formatDate(month, 'month')} only`}
              icon="x"
              color="date"
              isSelected
              onPress={() => onChange({ ...filter, month: null })}
            />
          )}
          {category !== null && (
            <Chip
              label={EXPENSE_CATEGORY_LABELS[category]}
              icon="x"
              color="expense"
              isSelected
              onPress={() => onChange({ ...filter, category: null })}
            />
          )}
          {kind === 'expense' && category === null && (
            <Chip label="Category" icon="filter" onPress={chooseCategory} />
          )}
        </ChipScroller>
      )}
    </>
  );
}
