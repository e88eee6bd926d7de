import { createStyleHook } from '@/theme';

export const useSubtaskRowStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  editedRow: { backgroundColor: colors.primaryTint },
  leading: { width: sizes.touchTarget, alignItems: 'center' },
  body: { flex: 1, paddingRight: spacing.lg },
  title: { minHeight: 48, paddingTop: 13, paddingBottom: 13 },
  doneTitle: { textDecorationLine: 'line-through' },
  message: { marginTop: -spacing.sm, paddingBottom: spacing.sm },
}));
