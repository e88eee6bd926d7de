import { createStyleHook } from '@/theme';

export const PLOT_HEIGHT = 104;
export const SEGMENT_GAP = 2;

export const useLoadChartStyles = createStyleHook(({ colors, radius, spacing }) => ({
  chart: { flexDirection: 'row' },
  day: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.xxs, borderRadius: radius.chip },
  selectedDay: { backgroundColor: colors.primaryTint },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', marginBottom: spacing.xs },
  bar: { paddingHorizontal: spacing.xxs, transformOrigin: 'bottom' },
  segment: { marginTop: SEGMENT_GAP, minHeight: 3, borderRadius: 4 },
  emptySegment: { backgroundColor: colors.border },
  fullDayLine: { position: 'absolute', left: 0, right: 0, marginTop: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
