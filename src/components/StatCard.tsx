import type { ReactNode } from 'react';

import { Card } from './Card';
import { Row } from './Flex';

interface StatCardProps {
  /** Two or three `Stat`s. */
  children: ReactNode;
}

export function StatCard({ children }: StatCardProps) {
  return (
    <Card>
      <Row isWrapping align="flex-start" justify="space-between" gap="md">
        {children}
      </Row>
    </Card>
  );
}
