import type { SettingKey, Settings } from '@/lib/settings';
import { useSettingState } from '@/state/settings';

import { ListRow, type ListRowProps } from '../ListRow';
import { listOptions } from '../options';
import { showMenu } from '../overlays/prompts';

interface SettingMenuRowProps<Key extends SettingKey<string>> extends Pick<
  ListRowProps,
  'title' | 'icon' | 'iconColor'
> {
  settingKey: Key;
  labels: Record<Settings[Key], string>;
  menuMessage?: string;
}

export function SettingMenuRow<Key extends SettingKey<string>>({
  settingKey,
  labels,
  menuMessage,
  ...rowProps
}: SettingMenuRowProps<Key>) {
  const [value, setValue] = useSettingState(settingKey);

  async function chooseValue() {
    const chosenValue = await showMenu({
      title: rowProps.title,
      message: menuMessage,
      options: listOptions(labels),
      selectedValue: value,
    });
    if (chosenValue !== null) await setValue(chosenValue);
  }

  return <ListRow {...rowProps} subtitle={labels[value]} onPress={chooseValue} />;
}
