import { getClosurePolygons, getMedianVertex, type Position } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StaleContentNotice } from '@/components/content/StaleContentNotice';
import type { AreaScreenProps } from '@/components/regulations/RequireArea';
import { StackHeader } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFrame } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useClock';
import { useContent } from '@/hooks/useContent';
import { useMapImage } from '@/hooks/useMapImage';
import { formatAreaName } from '@/locales/formatNames';
import { formatRuleDate } from '@/locales/formatRules';
import { playHaptic } from '@/services/device/haptics';

import { AreaMap } from './AreaMap';
import { MapAttribution } from './MapAttribution';
import { MapLegend } from './MapLegend';
import { SelectedPositionCard } from './SelectedPositionCard';

export function MapScreen({ area, query, closure }: AreaScreenProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const subtitle = t('map.subtitle', { date: formatRuleDate(query.date, useToday()) });
  const isMapVisible = useMapImage(area).status === 'saved';
  const [selectedPosition, setSelectedPosition] = useState<Position>();

  return (
    <ScreenFrame
      header={
        <StackHeader hasCloseButton title={formatAreaName(content, area.id)} subtitle={subtitle} />
      }
    >
      <AreaMap
        area={area}
        subareaId={query.subareaId}
        date={query.date}
        pin={selectedPosition}
        focus={closure && getMedianVertex(getClosurePolygons(content, closure))}
        onSelectPosition={(position) => {
          playHaptic('selection');
          setSelectedPosition(position);
        }}
      />
      <ScrollView
        bounces={false}
        aria-hidden={selectedPosition !== undefined}
        style={[styles.panel, selectedPosition && styles.hidden]}
        contentContainerStyle={styles.panelContent}
      >
        <StaleContentNotice />
        {isMapVisible && (
          <RowGroup inset={0}>
            <MapLegend area={area} query={query} />
            <MapAttribution hint={t('map.hint')} />
          </RowGroup>
        )}
      </ScrollView>
      {selectedPosition && (
        <ScrollView
          bounces={false}
          style={[styles.panel, styles.selectionPanel]}
          contentContainerStyle={styles.panelContent}
        >
          <SelectedPositionCard
            position={selectedPosition}
            date={query.date}
            onClose={() => setSelectedPosition(undefined)}
          />
          <StaleContentNotice />
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: '45%' },
  // The legend keeps its space, so that the map does not move under a tap.
  hidden: { opacity: 0, pointerEvents: 'none' },
  selectionPanel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panelContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
