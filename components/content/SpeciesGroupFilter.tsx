import { SPECIES_GROUPS, type SpeciesGroup } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/Chip';

interface SpeciesGroupFilterProps {
  /** `undefined` selects all groups. */
  group: SpeciesGroup | undefined;
  onChange: (group: SpeciesGroup | undefined) => void;
}

export function SpeciesGroupFilter({ group, onChange }: SpeciesGroupFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('content.groupFilter')}
      choices={(['all', ...SPECIES_GROUPS] as const).map((value) => ({
        value,
        label: t(`names.speciesGroups.${value}`),
      }))}
      value={group ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
