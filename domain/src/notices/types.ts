import type { Season } from '../common';
import type { Closure } from '../content';

interface RuleNotice {
  /** Where the notice holds, when the subarea is unknown and its rules differ; otherwise empty. */
  subareaIds: string[];
}

interface RuleWarning extends RuleNotice {
  severity: 'warning';
}

interface CountWarning extends RuleWarning {
  /** Includes the candidate catch. */
  keptCount: number;
  limit: number;
}

export type ProhibitionReason = 'closed' | 'outOfSeason' | 'nonRetention';

export type CatchNotice =
  | { type: 'closure'; severity: 'danger'; closures: Closure[] }
  | { type: 'partialClosure'; severity: 'warning'; closures: Closure[] }
  | {
      type: 'contamination';
      /** `danger` when both `isCovered` and `isSpeciesListed`. */
      severity: 'danger' | 'warning';
      /** False when the missing pin or subarea leaves it undecided. */
      isCovered: boolean;
      isSpeciesListed: boolean;
      closures: Closure[];
      affectedSpeciesIds: string[];
    }
  | (RuleNotice & { type: 'retentionProhibited'; severity: 'danger'; reason: ProhibitionReason })
  | (CountWarning & {
      type: 'dailyLimit';
      hasSeveralAnglers: boolean;
      /** True on a guided trip whose anglers' limits together allow `keptCount`. */
      isWithinPartyLimit: boolean;
    })
  | (CountWarning & { type: 'crossAreaDailyLimit'; otherAreaIds: string[] })
  | (CountWarning & { type: 'aggregateLimit'; label: string })
  | (CountWarning & { type: 'seasonLimit'; label: string })
  | (CountWarning & { type: 'wildLimit' })
  | (RuleWarning & { type: 'undersize'; lengthCm: number; minSizeCm: number })
  | (RuleWarning & { type: 'oversize'; lengthCm: number; maxSizeCm: number })
  | (RuleWarning & { type: 'regulationMissing' })
  | { type: 'stampRequired'; severity: 'warning'; season: Season };
