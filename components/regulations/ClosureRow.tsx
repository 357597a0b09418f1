import type { Closure, IsoDate, NearbyClosure } from '@saltchuck/domain';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { formatDateRange } from '@/locales/formatDates';
import { formatDistance, formatSpeciesList } from '@/locales/formatRules';

import { openClosure } from './areaNavigation';
import { ClosurePill } from './ClosurePill';
import { NewClosurePill } from './NewClosurePill';

interface ClosureRowProps {
  closure: Closure;
  date: IsoDate;
  proximity?: NearbyClosure;
}

export function ClosureRow({ closure, date, proximity }: ClosureRowProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  return (
    <Touchable onPress={() => openClosure(closure, date)} style={styles.row}>
      <Row wrap gap="xs">
        <Text variant="strong" style={styles.name}>
          {closure.name}
        </Text>
        <NewClosurePill closures={[closure]} />
        <ClosurePill closure={closure} date={date} />
      </Row>
      <Row align="flex-end">
        <Column fill>
          <Text variant="footnote" color="textPrimary">
            {upperFirst(formatSpeciesList(content, closure.speciesIds))}
          </Text>
          <Text variant="footnote">{formatDateRange(closure.start, closure.end)}</Text>
        </Column>
        {proximity && (
          <Text
            variant="footnote"
            weight="semibold"
            color={proximity.isInside ? 'textPrimary' : undefined}
          >
            {proximity.isInside
              ? t('regulations.closures.inside')
              : formatDistance(proximity.distanceKm)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.row, paddingVertical: 10 },
  name: { flexGrow: 1 },
});
