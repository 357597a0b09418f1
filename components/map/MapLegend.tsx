import { isWithinBounds, type Area, type LocationQuery } from '@saltchuck/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useClosures } from '@/hooks/useClosures';
import { usePositionFix } from '@/hooks/usePosition';
import { formatLocationNumber } from '@/locales/formatNames';

import { LayerShapes } from './LayerShapes';
import { getClosureLayer, type MapLayer } from './mapLayers';
import { PositionDot } from './PositionDot';

const SWATCH_SIZE = { width: 20, height: 15 };
const SWATCH_PATH = 'M2.5 .5h9q2 0 2 2v5q0 2-2 2h-9q-2 0-2-2v-5q0-2 2-2Z';
const CLOSURE_LAYERS = [
  'closure',
  'conservation',
  'contamination',
  'subareaContamination',
  'subareaClosure',
] as const;

function LayerSwatch({ layer }: { layer: MapLayer }): ReactElement {
  return (
    <Svg {...SWATCH_SIZE} viewBox="0 0 14 10">
      <Path d={SWATCH_PATH} fill={colors.mapAreaWater} />
      <LayerShapes layer={layer} paths={[SWATCH_PATH]} />
    </Svg>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row style={styles.entry}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <Text variant="caption" color="textPrimary">
        {label}
      </Text>
    </Row>
  );
}

/** Lists only the symbols that the map currently shows. */
export function MapLegend({ area, query }: { area: Area; query: LocationQuery }): ReactElement {
  const { t } = useTranslation();
  const fix = usePositionFix();
  const visibleLayers = useClosures({ areaId: area.id, date: query.date }).current.map(
    getClosureLayer,
  );

  return (
    <View style={styles.legend}>
      {CLOSURE_LAYERS.filter((layer) => visibleLayers.includes(layer)).map((layer) => (
        <LegendEntry key={layer} label={t(`map.legend.${layer}`)}>
          <LayerSwatch layer={layer} />
        </LegendEntry>
      ))}
      <LegendEntry label={t('map.legend.areaBoundary')}>
        <View style={styles.areaBoundary} />
      </LegendEntry>
      {area.subareas.length > 0 && (
        <LegendEntry label={t('map.legend.subareaLine')}>
          <View style={styles.subareaLine} />
        </LegendEntry>
      )}
      {fix && isWithinBounds(area.mapBounds, fix) && (
        <LegendEntry label={t('map.legend.position')}>
          <PositionDot />
        </LegendEntry>
      )}
      {query.subareaId !== undefined && (
        <LegendEntry label={formatLocationNumber(query)}>
          <LayerSwatch layer="selectedSubarea" />
        </LegendEntry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    padding: spacing.md,
    paddingRight: 0,
  },
  entry: { minWidth: '50%', maxWidth: '100%', gap: 6 },
  symbol: { width: SWATCH_SIZE.width, alignItems: 'center' },
  areaBoundary: { alignSelf: 'stretch', height: 2.5, backgroundColor: colors.primary },
  subareaLine: { alignSelf: 'stretch', height: 1, backgroundColor: colors.mapSubareaLine },
});
