import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `heading`: bold, above content. `label`: small and grey, above a form control. */
  variant?: 'heading' | 'label';
  /** Grey text at the end of the line, such as a count. */
  detail?: string;
  /** Goes between `title` and `detail`, such as a progress bar or a button. */
  trailing?: ReactNode;
}

/** The title line of a section. */
export function SectionHeader({
  title,
  variant = 'heading',
  detail,
  trailing,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={variant === 'heading' ? 'headline' : 'label'}
        color={variant === 'heading' ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {title}
      </Text>
      {trailing}
      {detail !== undefined && (
        <Text variant="label" color="textSecondary" isTabular style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

/** A `SectionHeader` with its content. */
export function Section({ children, ...headerProps }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
