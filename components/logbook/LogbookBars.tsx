import { sumCatches, type CatchDraft, type Trip } from '@saltchuck/domain';
import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useClock';
import { useOptionalContent } from '@/hooks/useContent';
import { useUserStore } from '@/hooks/useStores';
import { useTripCatches } from '@/hooks/useTrip';
import { useTripUnderWay } from '@/hooks/useTripUnderWay';
import { formatDate } from '@/locales/formatDates';
import { formatCatchTotals, formatElapsedTime, joinDetails } from '@/locales/formatLogbook';
import { formatLocationNumber, formatSpeciesName } from '@/locales/formatNames';

import { TripUnderWaySheet } from './TripUnderWaySheet';

/** The bars do not scroll, so larger text would leave too little of each tab visible. */
const MAX_FONT_SCALE = 1.3;

const BAR_STYLES = {
  trip: { hero: 'teal', color: 'primary', icon: 'record-circle-outline' },
  draft: { hero: 'blue', color: 'info', icon: 'pencil-circle-outline' },
} as const;

interface BarProps {
  type: keyof typeof BAR_STYLES;
  title: string;
  subtitle: string;
  detail: string;
  onPress: () => void;
}

function Bar({ type, title, subtitle, detail, onPress }: BarProps): ReactElement {
  const { hero, color, icon } = BAR_STYLES[type];
  return (
    <Card hero={hero} style={styles.card}>
      <Touchable onPress={onPress} style={styles.bar}>
        <Icon name={icon} color={color} />
        <Column fill>
          <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            weight="regular"
            color="textPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </Column>
        <Text
          variant="strong"
          color={color}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </Text>
        <Icon name="chevron-right" size="md" color={color} />
      </Touchable>
    </Card>
  );
}

function UnsavedCatchBar({ draft }: { draft: CatchDraft }): ReactElement {
  const { t } = useTranslation();
  const speciesName = formatSpeciesName(useOptionalContent(), draft.speciesId);
  return (
    <Bar
      type="draft"
      title={t('logbook.unsavedCatch.title')}
      subtitle={joinDetails([speciesName, formatDate(draft.tripDate, 'monthDay')])}
      detail={t('logbook.unsavedCatch.action')}
      onPress={() => router.push(`/catch/${draft.id}`)}
    />
  );
}

function TripUnderWayBar({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const totals = sumCatches(useTripCatches(trip.id));
  const elapsedTime = formatElapsedTime(trip.startTime, useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Bar
        type="trip"
        title={t('logbook.underWay.title')}
        subtitle={joinDetails([formatLocationNumber(trip), formatCatchTotals(totals)])}
        detail={elapsedTime}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TripUnderWaySheet
          trip={trip}
          totals={totals}
          elapsedTime={elapsedTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The bars above the tabs: a restored draft and the trip under way. */
export const LogbookBars = memo(function LogbookBars(): ReactElement {
  const draft = useUserStore('catchDrafts', (state) => state.restoredDrafts[0]);
  const trip = useTripUnderWay();
  return (
    <>
      {draft && <UnsavedCatchBar draft={draft} />}
      {trip && <TripUnderWayBar key={trip.id} trip={trip} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: 0, borderWidth: 0, borderTopWidth: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  detail: { maxWidth: '28%' },
});
