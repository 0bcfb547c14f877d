import type { InvoiceFormPartProps } from './invoice-form-props';
import { Card } from '../../Card';
import { Column, Row } from '../../Flex';
import { AmountField } from '../../forms/AmountField';
import { TextField } from '../../forms/TextField';
import { IconButton } from '../../IconButton';

interface ExtraLineFieldsProps extends Pick<InvoiceFormPartProps, 'control'> {
  index: number;
  onRemove: () => void;
}

export function ExtraLineFields({ control, index, onRemove }: ExtraLineFieldsProps) {
  const label = `Extra line ${index + 1}`;
  return (
    <Card>
      <Column gap="sm">
        <TextField
          control={control}
          name={`extraLines.${index}.description`}
          label={label}
          placeholder="What it’s for"
          hasNextField
        />
        <Row gap="sm" align="flex-start">
          <Column isFlexible>
            <AmountField
              control={control}
              name={`extraLines.${index}.amountCents`}
              label={`${label} amount`}
              isLabelHidden
            />
          </Column>
          <IconButton
            icon="trash-2"
            label={`Remove ${label.toLowerCase()}`}
            variant="plain"
            onPress={onRemove}
          />
        </Row>
      </Column>
    </Card>
  );
}
