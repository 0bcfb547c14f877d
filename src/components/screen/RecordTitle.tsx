import { Column } from '../Flex';
import { Text } from '../Text';

/** Longer titles take the next smaller size. */
const MAX_FULL_SIZE_LENGTH = 28;

interface RecordTitleProps {
  title: string;
  subtitle?: string;
}

/** The large name at the top of a detail screen. */
export function RecordTitle({ title, subtitle }: RecordTitleProps) {
  return (
    <Column>
      <Text variant={title.length > MAX_FULL_SIZE_LENGTH ? 'subtitle' : 'title'} role="heading">
        {title}
      </Text>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </Column>
  );
}
