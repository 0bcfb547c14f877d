import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../Flex';

/** The width below which a field of weight 1 wraps to the next line, at the default text size. */
const MIN_FIELD_WIDTH = 86;

/** For a short field followed by a `DateField`. */
export const AMOUNT_AND_DATE_WEIGHTS = [1.4, 2.1];

interface FieldRowProps {
  /** The relative width of each field. The default is equal widths. */
  weights?: number[];
  children: ReactNode;
}

export function FieldRow({ weights = [], children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children).filter(isValidElement);
  if (fields.length === 0) return null;
  return (
    <Row isWrapping align="flex-start" style={{ columnGap: spacing.sm, rowGap: spacing.md }}>
      {fields.map((field, index) => {
        const weight = weights[index] ?? 1;
        return (
          <View key={field.key} style={{ flexGrow: weight, flexBasis: weight * MIN_FIELD_WIDTH * fontScale }}>
            {field}
          </View>
        );
      })}
    </Row>
  );
}
