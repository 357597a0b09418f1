import { clamp } from 'es-toolkit/math';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { NoticeLine, SEVERITY_ICONS } from '@/components/logbook/NoticeLine';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing, tones } from '@/constants/theme';
import type { NoticeMessage } from '@/locales/formatCatchNotice';
import { playHaptic } from '@/services/device/haptics';

/** The part of the window's height that is reserved for the header, form and save button. */
const RESERVED_HEIGHT = 600;
const MIN_HEIGHT_LIMIT = 84;
const SUMMARY_LINE_HEIGHT = 40;
const MAX_SUMMARY_LINE_COUNT = 3;

interface CatchNoticesProps {
  notices: NoticeMessage[];
}

function NoticeList({ notices }: CatchNoticesProps): ReactNode {
  return notices.map(({ severity, title, text }, index) => (
    <Notice key={index} tone={severity} icon={SEVERITY_ICONS[severity]} title={title} text={text} />
  ));
}

interface NoticeSummaryProps extends CatchNoticesProps {
  lineCount: number;
  onPress: () => void;
}

function NoticeSummary({ notices, lineCount, onPress }: NoticeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { color, tint, border } = tones[notices[0]?.severity ?? 'warning'];
  const hiddenCount = notices.length - lineCount;
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[styles.summary, { backgroundColor: tint, borderColor: border }]}
    >
      <Column fill gap="xs">
        {notices.slice(0, lineCount).map((notice, index) => (
          <NoticeLine key={index} notice={notice} />
        ))}
      </Column>
      {hiddenCount > 0 && (
        <Text variant="strong" color={color}>
          {t('catchEditor.notices.moreCount', { count: hiddenCount })}
        </Text>
      )}
      <Icon name="chevron-up" size="md" color={color} />
    </Touchable>
  );
}

interface HeightLimitProps {
  maxHeight: number;
  /** Replaces `children` once they measure taller than `maxHeight`. */
  fallback: ReactNode;
  children: ReactNode;
}

function HeightLimit({ maxHeight, fallback, children }: HeightLimitProps): ReactNode {
  const [height, setHeight] = useState(0);
  if (height > maxHeight) return fallback;
  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children}
    </Column>
  );
}

/** Shows the notices in full where they leave room for the form, and otherwise their titles. */
export function CatchNotices({
  notices,
  isCollapsed,
}: CatchNoticesProps & { isCollapsed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const previousCountRef = useRef(notices.length);

  useEffect(() => {
    if (notices.length > previousCountRef.current) playHaptic('warning');
    previousCountRef.current = notices.length;
  }, [notices.length]);

  if (notices.length === 0) return null;

  const maxHeight = Math.max(height - RESERVED_HEIGHT, MIN_HEIGHT_LIMIT);
  const fittingLineCount = Math.floor(maxHeight / (SUMMARY_LINE_HEIGHT * fontScale));
  const summary = (
    <NoticeSummary
      notices={notices}
      lineCount={isCollapsed ? 1 : clamp(fittingLineCount, 1, MAX_SUMMARY_LINE_COUNT)}
      onPress={() => {
        Keyboard.dismiss();
        setIsSheetOpen(true);
      }}
    />
  );

  return (
    <>
      {isCollapsed ? (
        summary
      ) : (
        <HeightLimit
          key={[maxHeight, ...notices.map(({ title }) => title)].join()}
          maxHeight={maxHeight}
          fallback={summary}
        >
          <NoticeList notices={notices} />
        </HeightLimit>
      )}
      {isSheetOpen && (
        <Sheet title={t('catchEditor.notices.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <NoticeList notices={notices} />
          <Text variant="footnote">{t('catchEditor.notices.footnote')}</Text>
          <Button
            variant="outlined"
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
});
