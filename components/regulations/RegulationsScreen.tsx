import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import { TabHeader } from '@/components/ui/Header';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useContentRefresh } from '@/hooks/useContentRefresh';

import { AreasByRegion, AreaSearchResults } from './AreaList';
import { LastUpdated } from './LastUpdated';
import { NearMeCard } from './NearMeCard';
import { SaveMapsButton } from './SaveMapsButton';

export function RegulationsScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshContent = useContentRefresh();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  return (
    <Screen
      header={<TabHeader title={t('regulations.title')} trailing={<SaveMapsButton />} />}
      onRefresh={refreshContent}
    >
      <Column style={styles.subtitle}>
        <LastUpdated />
      </Column>
      <SearchField
        label={t('regulations.search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <StaleContentNotice />
      {isSearching ? (
        <AreaSearchResults searchText={searchText} onClear={() => setSearchText('')} />
      ) : (
        <>
          <NearMeCard />
          <AreasByRegion />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.xs },
});
