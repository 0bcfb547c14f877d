import type { SettingKey } from '@/lib/settings';
import { useSettingState } from '@/state/settings';

import { SwitchRow, type SwitchRowProps } from '../SwitchRow';

interface SettingSwitchRowProps extends Omit<SwitchRowProps, 'isOn' | 'onChange'> {
  settingKey: SettingKey<boolean>;
}

export function SettingSwitchRow({ settingKey, ...rowProps }: SettingSwitchRowProps) {
  const [isOn, setIsOn] = useSettingState(settingKey);
  return <SwitchRow {...rowProps} isOn={isOn} onChange={setIsOn} />;
}
