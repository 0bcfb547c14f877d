import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  amountCents: number;
  caption: string;
}

/** The total above a list. */
export function FigureCard({ label, amountCents, caption }: FigureCardProps) {
  return (
    <Card>
      <Figure label={label} amountCents={amountCents} />
      <Text variant="caption">{caption}</Text>
    </Card>
  );
}
