import { Card } from './Card';
import { Text } from './Text';

interface NotesCardProps {
  notes: string;
}

export function NotesCard({ notes }: NotesCardProps) {
  if (notes === '') return null;
  return (
    <Card>
      <Text variant="label">Notes</Text>
      <Text selectable>{notes}</Text>
    </Card>
  );
}
