import { createStyleHook } from '@/theme';

export const useSubtaskRowStyles = createStyleHook(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: spacing.xs },
  leading: {
    width: sizes.touchTarget,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { flex: 1, paddingRight: spacing.lg },
  title: { minHeight: 48, paddingTop: 13, paddingBottom: 13 },
  doneTitle: { textDecorationLine: 'line-through' },
  message: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
}));
