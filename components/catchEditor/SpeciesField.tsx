import { OTHER_SPECIES_ID, type CatchDraft } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeciesImage } from '@/components/content/SpeciesImage';
import { ChoicePicker } from '@/components/ui/ChoicePicker';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useOptionalContent } from '@/hooks/useContent';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';
import { useSuggestedSpecies } from '@/hooks/useSuggestedSpecies';
import { formatSpeciesName } from '@/locales/formatNames';
import { playHaptic } from '@/services/device/haptics';

const MAX_NAME_LINE_LENGTH = 10;
/** In a narrower window, three tiles fit in a row only with smaller names and unequal widths. */
const MIN_WIDE_LAYOUT_WIDTH = 375;

/** Breaks a long name before its last word, so that three tiles still fit in one row. */
function wrapName(name: string): string {
  return name.length > MAX_NAME_LINE_LENGTH ? name.replace(/ (\S+)$/, '\n$1') : name;
}

function TileLabel({ text, isSelected }: { text: string; isSelected?: boolean }): ReactElement {
  const isWide = useHasMinWidth(MIN_WIDE_LAYOUT_WIDTH);
  return (
    <Text
      variant={isWide ? 'strong' : 'footnote'}
      weight="semibold"
      color={isSelected ? 'primary' : 'textPrimary'}
      align="center"
    >
      {text}
    </Text>
  );
}

interface SpeciesChoiceProps {
  selectedId: string;
  onSelect: (speciesId: string) => void;
}

function SpeciesTile({
  speciesId,
  selectedId,
  onSelect,
}: SpeciesChoiceProps & { speciesId: string }): ReactElement {
  const name = formatSpeciesName(useOptionalContent(), speciesId);
  const isWide = useHasMinWidth(MIN_WIDE_LAYOUT_WIDTH);
  const isSelected = speciesId === selectedId;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onSelect(speciesId);
      }}
      style={[styles.tile, { minWidth: isWide ? '30%' : '26%' }, isSelected && styles.selectedTile]}
    >
      <View style={styles.picture}>
        <View style={styles.image}>
          <SpeciesImage speciesId={speciesId} width="100%" />
        </View>
      </View>
      <TileLabel text={wrapName(name)} isSelected={isSelected} />
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="check-circle" size="sm" color="primary" />
        </View>
      )}
    </Touchable>
  );
}

function AllSpeciesPicker({ selectedId, onSelect }: SpeciesChoiceProps): ReactElement {
  const { t } = useTranslation();
  const species = useOptionalContent()?.species ?? [];
  const choices = [
    ...species.map(({ id, commonName }) => ({ value: id, label: commonName })),
    { value: OTHER_SPECIES_ID, label: t('names.otherSpecies') },
  ];
  const isListed = choices.some(({ value }) => value === selectedId);
  const placeholder = { value: selectedId, label: t('catchEditor.species.choose') };
  return (
    <ChoicePicker
      label={t('catchEditor.species.allLabel')}
      choices={isListed ? choices : [placeholder, ...choices]}
      value={selectedId}
      onChange={onSelect}
    >
      <View style={styles.tile}>
        <View style={styles.picture}>
          <Icon name="magnify" />
        </View>
        <TileLabel text={t('catchEditor.species.all')} />
      </View>
    </ChoicePicker>
  );
}

export function SpeciesField({ control }: { control: Control<CatchDraft> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'speciesId' });
  const { speciesIds, hasRecentSpecies } = useSuggestedSpecies(field.value);
  const title = t(hasRecentSpecies ? 'catchEditor.species.recent' : 'logbook.fields.speciesId');
  const choiceProps = { selectedId: field.value, onSelect: field.onChange };

  return (
    <Section title={title}>
      <Row align="stretch">
        <Row fill wrap align="stretch" role="radiogroup" aria-label={title}>
          {speciesIds.map((speciesId) => (
            <SpeciesTile key={speciesId} speciesId={speciesId} {...choiceProps} />
          ))}
        </Row>
        <AllSpeciesPicker {...choiceProps} />
      </Row>
      <FieldError message={fieldState.error && t('catchEditor.errors.speciesId')} />
      {field.value === OTHER_SPECIES_ID && (
        <Text variant="footnote">{t('catchEditor.species.otherHint')}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.primary.tint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  picture: { height: 44, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  // Out of the layout flow, so that only the name sets a tile's width.
  image: { position: 'absolute', width: '100%', maxWidth: 88 },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
