import type { Closure } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useContent } from '@/hooks/useContent';
import { formatSpeciesList } from '@/locales/formatRules';

import { CLOSURE_STYLES } from './statusStyles';

export function InsideClosureNotice({
  closure,
  onPress,
}: {
  closure: Closure;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const species = formatSpeciesList(useContent(), closure.speciesIds);
  return (
    <Notice
      {...CLOSURE_STYLES[closure.type]}
      title={t('regulations.closures.insideClosureFor', { species })}
      text={closure.name}
      onPress={onPress}
    />
  );
}
