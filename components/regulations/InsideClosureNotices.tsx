import type { Closure } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClosureDistances } from '@/hooks/useClosures';
import { useContent } from '@/hooks/useContent';
import { formatSpeciesList } from '@/locales/formatRules';

import { CLOSURE_STYLES } from './statusStyles';

interface InsideClosureNoticesProps {
  closures: Closure[];
  onPress?: (closure: Closure) => void;
}

/** Renders one notice for each of `closures` that contains the device's position. */
export function InsideClosureNotices({ closures, onPress }: InsideClosureNoticesProps): ReactNode {
  const { t } = useTranslation();
  const content = useContent();
  return useClosureDistances(closures, { maxDistanceKm: 0 }).map(({ closure }) => (
    <Notice
      key={closure.id}
      {...CLOSURE_STYLES[closure.type]}
      title={t('regulations.closures.insideClosureFor', {
        species: formatSpeciesList(content, closure.speciesIds),
      })}
      text={closure.name}
      onPress={onPress && (() => onPress(closure))}
    />
  ));
}
