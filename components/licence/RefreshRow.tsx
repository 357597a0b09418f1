import type { Licence } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useLicenceRefreshStatus } from '@/hooks/useLicences';
import { formatInstant } from '@/locales/formatDates';

interface RefreshRowProps {
  licence: Licence;
  onRefresh: () => void;
}

export function RefreshRow({ licence, onRefresh }: RefreshRowProps): ReactElement {
  const { t } = useTranslation();
  const instant = formatInstant(licence.fetchedAt, useToday());
  const status = useLicenceRefreshStatus(licence.id);
  const hasFailed = status === 'failed';
  const color = hasFailed ? 'licenceTextWarning' : 'licenceTextSecondary';

  return (
    <View style={styles.row}>
      <Row style={styles.status}>
        <Icon name={hasFailed ? 'cloud-alert-outline' : 'cellphone-check'} color={color} />
        <View accessible aria-live="polite" style={styles.texts}>
          <Text variant="footnote" weight={hasFailed ? 'semibold' : 'regular'} color={color}>
            {t(`licence.refresh.status.${status}`)}
          </Text>
          <Text variant="footnote" color="licenceTextSecondary">
            {t('licence.refresh.checkedAt', { instant })}
          </Text>
        </View>
      </Row>
      <Button
        isCompact
        variant="plain"
        color="validText"
        icon="refresh"
        label={t('licence.refresh.action')}
        isLoading={status === 'refreshing'}
        onPress={onRefresh}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
  },
  status: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  texts: { flexShrink: 1 },
  button: { paddingHorizontal: spacing.xxs },
});
