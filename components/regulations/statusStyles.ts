import type { Closure, SpeciesStatus, SpeciesSummaryType } from '@saltchuck/domain';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export type StatusType = SpeciesSummaryType | SpeciesStatus['type'];

interface StatusStyle {
  tone: Tone;
  icon: IconName;
}

export const CLOSURE_STYLES = {
  closure: { tone: 'danger', icon: 'close-octagon' },
  contamination: { tone: 'warning', icon: 'alert' },
} as const satisfies Record<Closure['type'], StatusStyle>;

export const STATUS_STYLES: Record<StatusType, StatusStyle> = {
  open: { tone: 'primary', icon: 'check-circle' },
  nonRetention: { tone: 'info', icon: 'arrow-u-left-top-bold' },
  closed: CLOSURE_STYLES.closure,
  outOfSeason: CLOSURE_STYLES.closure,
  closedInParts: { tone: 'warning', icon: 'map-marker-alert' },
  contaminated: CLOSURE_STYLES.contamination,
  varies: { tone: 'warning', icon: 'map-marker-multiple' },
  noRule: { tone: 'neutral', icon: 'help-circle' },
};

/** The states in which no area is detected. */
export const POSITION_STYLES = {
  notAsked: { tone: 'primary', icon: 'map-marker-radius' },
  locating: { tone: 'primary', icon: 'map-marker-radius' },
  denied: { tone: 'neutral', icon: 'crosshairs-off' },
  disabled: { tone: 'neutral', icon: 'crosshairs-off' },
  noFix: { tone: 'warning', icon: 'crosshairs-question' },
  outside: { tone: 'info', icon: 'map-marker-off' },
} as const satisfies Record<string, StatusStyle>;
export type UndetectedStatus = keyof typeof POSITION_STYLES;
