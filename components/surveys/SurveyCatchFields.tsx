import {
  DISPOSITIONS,
  MAX_SURVEY_FISH_COUNT,
  OTHER_SPECIES_ID,
  type SurveyTripForm,
} from '@saltchuck/domain';
import { difference } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { CATCH_PICTURE_WIDTH, DISPOSITION_STYLES } from '@/components/logbook/CatchRow';
import { Card } from '@/components/ui/Card';
import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';
import { useOptionalContent } from '@/hooks/useContent';
import { formatMidSentence, formatSpeciesName } from '@/locales/formatNames';

interface SpeciesCountsProps {
  index: number;
  speciesId: string;
  onRemove: () => void;
}

function SpeciesCounts({ index, speciesId, onRemove }: SpeciesCountsProps): ReactElement {
  const { t } = useTranslation();
  const species = formatSpeciesName(useOptionalContent(), speciesId);
  return (
    <RowGroup inset={0}>
      <Row>
        <Column fill>
          <ListRow
            leading={<SpeciesImage speciesId={speciesId} width={CATCH_PICTURE_WIDTH} />}
            title={species}
          />
        </Column>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('surveys.trip.removeSpecies', { species: formatMidSentence(species) })}
          onPress={onRemove}
        />
      </Row>
      {DISPOSITIONS.map((disposition) => (
        <Controller
          key={disposition}
          name={`catches.${index}.${disposition}`}
          render={({ field, fieldState }) => (
            <Stepper
              icon={DISPOSITION_STYLES[disposition].icon}
              label={t(`logbook.dispositions.${disposition}`)}
              min={0}
              max={MAX_SURVEY_FISH_COUNT}
              value={field.value}
              error={
                fieldState.error && t('surveys.trip.countInvalid', { max: MAX_SURVEY_FISH_COUNT })
              }
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </RowGroup>
  );
}

/** The `catches` of the `SurveyTripForm` in the enclosing `FormProvider`. */
export function SurveyCatchFields(): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const { fields, append, remove } = useFieldArray<SurveyTripForm, 'catches'>({ name: 'catches' });
  const unusedSpeciesIds = difference(
    [...(content?.species ?? []).map(({ id }) => id), OTHER_SPECIES_ID],
    fields.map(({ speciesId }) => speciesId),
  );

  return (
    <Column gap="md">
      {fields.map(({ id, speciesId }, index) => (
        <SpeciesCounts
          key={id}
          index={index}
          speciesId={speciesId}
          onRemove={() => remove(index)}
        />
      ))}
      <ChoicePicker
        label={t('surveys.trip.addSpecies')}
        choices={[
          { value: '', label: t('surveys.trip.chooseSpecies') },
          ...unusedSpeciesIds.map((id) => ({ value: id, label: formatSpeciesName(content, id) })),
        ]}
        value=""
        onChange={(speciesId) => speciesId && append({ speciesId, kept: '0', released: '0' })}
      >
        <Card>
          <ListRow icon="plus" title={t('surveys.trip.addSpecies')} titleColor="primary" />
        </Card>
      </ChoicePicker>
    </Column>
  );
}
