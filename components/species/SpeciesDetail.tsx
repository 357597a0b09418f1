import type { Species } from '@saltchuck/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { ShellfishCheck } from '@/components/regulations/ShellfishCheck';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { KeyMarkList } from './KeyMarkList';
import { SimilarSpecies } from './SimilarSpecies';
import { SpeciesHeader } from './SpeciesHeader';
import { SpeciesHero } from './SpeciesHero';
import { SpeciesLimits } from './SpeciesLimits';

function NotesSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Section title={title}>
      <Card isPadded>
        <Text>{text}</Text>
      </Card>
    </Section>
  );
}

export function SpeciesDetail({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const speciesId = species.id;

  function openPlate(markIndex?: number): void {
    router.push({ pathname: '/species/[speciesId]/plate', params: { speciesId, markIndex } });
  }

  function openCatchEditor(): void {
    router.push({ pathname: '/catch/new', params: { speciesId } });
  }

  const zoomButton = (
    <IconButton icon="magnify-plus-outline" label={t('species.plate.zoom')} onPress={openPlate} />
  );
  return (
    <Screen
      header={<SpeciesHeader species={species} trailing={zoomButton} />}
      footer={<Button icon="plus" label={t('species.log')} onPress={openCatchEditor} />}
    >
      <SpeciesHero species={species} onZoom={openPlate} />
      <Section title={t('species.keyMarks')}>
        <KeyMarkList marks={species.keyMarks} onSelect={openPlate} />
      </Section>
      <StaleContentNotice />
      <SpeciesLimits speciesId={speciesId} />
      {species.isBivalve && <ShellfishCheck />}
      <SimilarSpecies species={species} />
      <NotesSection title={t('species.notes')} text={species.idNotes} />
      <NotesSection title={t('species.measurement')} text={species.measurementNotes} />
      <Text variant="caption">{t('species.plate.credit')}</Text>
    </Screen>
  );
}
