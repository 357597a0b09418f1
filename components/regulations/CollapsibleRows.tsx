import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';

interface CollapsibleRowsProps {
  rows: ReactElement[];
  collapsedRowCount: number;
  inset?: number;
  footer?: ReactNode;
}

export function CollapsibleRows({
  rows,
  collapsedRowCount,
  inset = spacing.row,
  footer,
}: CollapsibleRowsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so hiding a single row would save nothing.
  const isCollapsible = rows.length > collapsedRowCount + 1;

  return (
    <RowGroup inset={inset}>
      {isCollapsible && !isExpanded ? rows.slice(0, collapsedRowCount) : rows}
      {isCollapsible && (
        <Button
          isCompact
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded
              ? t('regulations.showFewer')
              : t('regulations.showAll', { total: rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
