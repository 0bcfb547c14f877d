import { playSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface CheckRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckRow({ isChecked, onToggle, ...rowProps }: CheckRowProps) {
  function handlePress() {
    playSelectionHaptic();
    onToggle();
  }
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={handlePress}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isChecked ? 'check-circle' : 'circle'}
            color={isChecked ? 'income' : 'textSecondary'}
            size={24}
          />
        }
      />
    </Touchable>
  );
}
