import { Switch } from 'react-native';

import { colors } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  function handleChange(nextIsOn: boolean) {
    playSelectionHaptic();
    onChange(nextIsOn);
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={handleChange}
          hitSlop={12}
          trackColor={{ false: colors.trackBackground, true: colors.accent }}
          ios_backgroundColor={colors.trackBackground}
          thumbColor={colors.textPrimary}
          style={{ alignSelf: 'center' }}
        />
      }
    />
  );
}
