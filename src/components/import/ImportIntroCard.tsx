import { Column } from '../Flex';
import { HeroCard } from '../HeroCard';
import { Text } from '../Text';

export function ImportIntroCard() {
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="subtitle" role="heading">
          Bring your spreadsheets
        </Text>
        <Text color="onHero">
          Any columns, in any order. You see every row before it’s added, and you can undo it.
        </Text>
      </Column>
    </HeroCard>
  );
}
