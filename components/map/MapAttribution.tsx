import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

/** The credit that the map data's licences require beside every `AreaMap`. */
export function MapAttribution({ hint }: { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Column fill>
          {hint !== undefined && (
            <Text variant="caption" color="textPrimary">
              {hint}
            </Text>
          )}
          <Text variant="caption">{t('map.attribution')}</Text>
        </Column>
        <Icon name="information-outline" size="md" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('map.sources.title')} onClose={closeSheet}>
          <Text>{t('map.sources.shading')}</Text>
          <Text color="textSecondary">{t('map.sources.boundaries')}</Text>
          <Text color="textSecondary">{t('map.sources.coastline')}</Text>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
