import { findArea, type Area, type FishingLocation } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { InputRow, ValueRow } from '@/components/ui/FormRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOptionalContent } from '@/hooks/useContent';
import { formatAreaName } from '@/locales/formatNames';

interface LocationPickerProps {
  value: FishingLocation | undefined;
  error?: string;
  onChange: (location: FishingLocation) => void;
}

function SubareaRow({ area, value, onChange }: LocationPickerProps & { area: Area }): ReactElement {
  const { t } = useTranslation();
  const label = t('logbook.location.subarea');
  const unknownLabel = t('logbook.location.unknownSubarea');
  return (
    <ChoicePicker
      label={label}
      choices={[
        { value: '', label: unknownLabel },
        ...area.subareas.map(({ id }) => ({ value: id, label: id })),
      ]}
      value={value?.subareaId ?? ''}
      onChange={(subareaId) => onChange({ areaId: area.id, subareaId: subareaId || undefined })}
    >
      <ValueRow
        icon="vector-polygon"
        label={label}
        value={value?.subareaId}
        placeholder={unknownLabel}
      />
    </ChoicePicker>
  );
}

/** A card with an area row and a subarea row. Without content, the area's number is typed. */
export function LocationPicker({ value, error, onChange }: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const content = useOptionalContent();
  const areaId = value?.areaId ?? '';
  const rowProps = { icon: 'map-outline', label: t('logbook.location.area'), error } as const;
  const selectArea = (selectedAreaId: string): void => onChange({ areaId: selectedAreaId });

  if (!content) {
    return (
      <RowGroup>
        <InputRow
          {...rowProps}
          inputMode="numeric"
          maxLength={3}
          placeholder={t('logbook.location.areaNumber')}
          value={areaId}
          onChangeText={selectArea}
        />
      </RowGroup>
    );
  }

  const area = findArea(content, areaId);
  const placeholder = t('logbook.location.chooseArea');
  const choices = content.areas.map(({ id }) => ({
    value: id,
    label: formatAreaName(content, id),
  }));
  return (
    <RowGroup>
      <ChoicePicker
        label={rowProps.label}
        choices={area ? choices : [{ value: areaId, label: placeholder }, ...choices]}
        value={areaId}
        onChange={selectArea}
      >
        <ValueRow
          {...rowProps}
          value={areaId ? formatAreaName(content, areaId) : undefined}
          placeholder={placeholder}
        />
      </ChoicePicker>
      {area && area.subareas.length > 0 && (
        <SubareaRow area={area} value={value} onChange={onChange} />
      )}
    </RowGroup>
  );
}
