import type { Licence } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, type TextVariant } from '@/constants/theme';
import { useHasMinWidth } from '@/hooks/useHasMinWidth';
import { formatDateRange } from '@/locales/formatDates';
import { formatLicenceNumber } from '@/locales/formatLicences';

import { VerificationCode } from './VerificationCode';

const CODE_WIDTH_RATIO = 0.37;
/** Beyond these, the name and the period do not fit beside the code, so they get full rows. */
const MAX_INLINE_NAME_LENGTH = 12;
const MAX_INLINE_PERIOD_LENGTH = 26;
const MIN_WIDE_WINDOW_WIDTH = 385;

interface FieldProps {
  label: string;
  value: string;
  variant: TextVariant;
}

function Field({ label, value, variant }: FieldProps): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="licenceTextSecondary">
        {label}
      </Text>
      <Text variant={variant} color="background">
        {value}
      </Text>
    </View>
  );
}

interface HolderDetailsProps {
  licence: Licence;
  onEnlargeCode: () => void;
}

export function HolderDetails({ licence, onEnlargeCode }: HolderDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const periodText = formatDateRange(licence.validFrom, licence.validTo);
  const isWide = useHasMinWidth(MIN_WIDE_WINDOW_WIDTH);
  const isPeriodInline = isWide && periodText.length <= MAX_INLINE_PERIOD_LENGTH;
  const isNameInline = fontScale <= 1 && licence.holderName.length <= MAX_INLINE_NAME_LENGTH;

  const name = (
    <Text variant={isWide ? 'title' : 'heading'} color="background">
      {licence.holderName}
    </Text>
  );
  const period = <Field variant="strong" label={t('licence.card.period')} value={periodText} />;

  return (
    <View>
      {!isNameInline && <View style={styles.nameRow}>{name}</View>}
      <View style={styles.codeRow}>
        <Column gap="sm" style={styles.fields}>
          {isNameInline && name}
          <Field
            variant="heading"
            label={t('licence.card.number')}
            value={formatLicenceNumber(licence.number)}
          />
          {isPeriodInline && period}
        </Column>
        <Touchable aria-label={t('licence.card.enlargeCode')} onPress={onEnlargeCode}>
          <VerificationCode
            value={licence.verificationCode}
            size={Math.round(width * CODE_WIDTH_RATIO)}
          />
        </Touchable>
      </View>
      {!isPeriodInline && <View style={styles.periodRow}>{period}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.row },
  codeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fields: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  periodRow: { paddingHorizontal: spacing.lg, paddingBottom: spacing.row },
});
