import type { ColorName } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import type { Option } from '../options';
import { RowGroup } from '../RowGroup';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface MenuOption<Value> extends Option<Value> {
  description?: string;
  icon?: IconName;
  color?: ColorName;
}

export interface MenuRequest<Value> {
  title: string;
  message?: string;
  options: MenuOption<Value>[];
  /** Marks the current choice. Omit it for a menu of actions. */
  selectedValue?: NoInfer<Value>;
}

interface MenuSheetProps<Value> extends MenuRequest<Value> {
  onResolve: (value: Value | null) => void;
}

export function MenuSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onResolve,
}: MenuSheetProps<Value>) {
  const isChoice = selectedValue !== undefined;
  return (
    <Sheet title={title} onClose={() => onResolve(null)}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <RowGroup>
        {options.map(({ value, label, description, icon, color }, index) => (
          <Touchable
            key={index}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            aria-label={label}
            accessibilityHint={description}
            onPress={() => onResolve(value)}
          >
            <ListRow
              title={label}
              subtitle={description}
              icon={icon}
              iconColor={color}
              trailing={value === selectedValue && <Icon name="check" color="accent" />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}
