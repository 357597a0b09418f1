import type { Trip } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InputRow } from '@/components/ui/FormRow';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { ClientLicenceForm } from '@/hooks/useClientLicenceForm';
import { formatLicenceNumber } from '@/locales/formatLicences';

interface ClientLicencesProps {
  trip: Trip;
  /** Absent when the trip is locked. */
  form?: ClientLicenceForm;
}

export function ClientLicences({ trip, form }: ClientLicencesProps): ReactElement {
  const { t } = useTranslation();
  const { clientLicenceNumbers, anglers } = trip;
  return (
    <Section
      title={t('guide.licences.title')}
      detail={t('guide.licences.progress', {
        addedCount: clientLicenceNumbers.length,
        count: anglers,
      })}
    >
      <RowGroup>
        {form && (
          // A one-line input would remove the line breaks of a pasted list.
          <InputRow
            multiline
            icon="plus-circle-outline"
            label={t('guide.licences.field')}
            placeholder={t('guide.licences.placeholder')}
            error={form.error}
            value={form.text}
            onChangeText={form.changeText}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            style={styles.input}
          />
        )}
        {clientLicenceNumbers.map((number) => (
          <Row key={number}>
            <Column fill>
              <ListRow icon="card-account-details-outline" title={formatLicenceNumber(number)} />
            </Column>
            {form && (
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('guide.licences.remove', { number })}
                onPress={() => form.removeNumber(number)}
              />
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 140 },
});
