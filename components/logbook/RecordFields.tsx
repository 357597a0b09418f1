import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divided } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { RecordDescription } from '@/locales/describeRecords';

import { CatchPhoto } from './CatchPhoto';

export function RecordFields({ description }: { description: RecordDescription }): ReactElement {
  const { t } = useTranslation();
  return (
    <Divided inset={spacing.row}>
      {description.map(([name, text]) => (
        <Row key={name} wrap justify="space-between" style={styles.row}>
          <Text color="textSecondary">{t(`logbook.fields.${name}`)}</Text>
          {name === 'photoKey' && text ? (
            <CatchPhoto photoKey={text} />
          ) : (
            <Text variant="strong">{text || t('common.missingValue')}</Text>
          )}
        </Row>
      ))}
    </Divided>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.row },
});
