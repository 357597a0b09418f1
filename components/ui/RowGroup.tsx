import type { ReactElement, ReactNode } from 'react';

import { iconSizes, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divided } from './Divider';

const ICON_ROW_TEXT_INSET = spacing.row + iconSizes.lg + spacing.md;

interface RowGroupProps {
  children: ReactNode;
  /** The dividers' left margin. By default they start below the text of a row with an icon. */
  inset?: number;
}

export function RowGroup({ children, inset = ICON_ROW_TEXT_INSET }: RowGroupProps): ReactElement {
  return (
    <Card>
      <Divided inset={inset}>{children}</Divided>
    </Card>
  );
}
