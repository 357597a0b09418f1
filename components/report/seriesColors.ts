import { colors } from '@/constants/theme';

export const SERIES_COLORS = {
  kept: colors.primary,
  released: colors.info,
  empty: colors.surfaceHigh,
};
