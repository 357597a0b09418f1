import type { Closure, LocationQuery } from '@saltchuck/domain';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useContent } from '@/hooks/useContent';
import { formatDateRange } from '@/locales/formatDates';
import { formatClosureExtent, formatSpeciesList, preventHyphenBreaks } from '@/locales/formatRules';

import { openClosure } from './areaNavigation';
import { ClosurePill } from './ClosurePill';
import { NewClosurePill } from './NewClosurePill';

interface ClosureRowProps {
  closure: Closure;
  query: LocationQuery;
  distanceText?: string;
}

export function ClosureRow({ closure, query, distanceText }: ClosureRowProps): ReactElement {
  const content = useContent();
  const needsExtent = !closure.polygon && query.subareaId === undefined;
  return (
    <Touchable onPress={() => openClosure(closure, query.date)} style={styles.row}>
      <Row wrap gap="xs">
        <Text variant="strong" style={styles.name}>
          {closure.name}
        </Text>
        <NewClosurePill closures={[closure]} />
        <ClosurePill closure={closure} date={query.date} />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="footnote" color="textPrimary">
          {upperFirst(formatSpeciesList(content, closure.speciesIds))}
        </Text>
        {distanceText !== undefined && <Text variant="footnote">{distanceText}</Text>}
      </Row>
      {needsExtent && (
        <Text variant="footnote">{preventHyphenBreaks(formatClosureExtent(closure))}</Text>
      )}
      <Text variant="footnote">{formatDateRange(closure.start, closure.end)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.row, paddingVertical: 10 },
  name: { flexGrow: 1, flexBasis: '50%' },
});
