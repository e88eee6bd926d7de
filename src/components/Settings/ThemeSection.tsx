import type { ReactNode } from 'react';

import { Section, SegmentedControl, type Segment } from '@/components/ui';
import type { ThemePreference } from '@/theme';

const THEME_OPTIONS: Segment<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

interface ThemeSectionProps {
  value: ThemePreference;
  onChange: (preference: ThemePreference) => void;
}

export function ThemeSection(props: ThemeSectionProps): ReactNode {
  return (
    <Section variant="label" title="Theme">
      <SegmentedControl label="Theme" options={THEME_OPTIONS} {...props} />
    </Section>
  );
}
