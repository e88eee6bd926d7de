import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, playSelectionHaptic, PressableScale, Section } from '@/components/ui';
import { TAG_COLORS } from '@/domain/tag';
import { createStyleHook } from '@/theme';

/** In the order of `TAG_COLORS`. */
const COLOR_NAMES = ['Blue', 'Purple', 'Green', 'Orange', 'Pink', 'Teal', 'Red', 'Gray'];

const HALF_COUNT = TAG_COLORS.length / 2;
const COLOR_GROUPS = [TAG_COLORS.slice(0, HALF_COUNT), TAG_COLORS.slice(HALF_COUNT)];

interface TagColorPickerProps {
  value: string | undefined;
  onChange: (color: string) => void;
}

/** The tag palette: one row, or two even rows where eight targets do not fit. */
export function TagColorPicker({ value, onChange }: TagColorPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Section variant="label" title="Color">
      <View role="radiogroup" aria-label="Color" style={styles.palette}>
        {COLOR_GROUPS.map((colors) => (
          <View key={colors[0]} style={styles.group}>
            {colors.map((color) => (
              <PressableScale
                key={color}
                role="radio"
                aria-label={COLOR_NAMES[TAG_COLORS.indexOf(color)]}
                aria-checked={color === value}
                pressedScale={0.88}
                onPress={() => {
                  playSelectionHaptic();
                  onChange(color);
                }}
                style={[styles.target, color === value && { borderColor: color }]}
              >
                <View style={[styles.swatch, { backgroundColor: color }]}>
                  {color === value && <Icon name="checkmark-sharp" size={18} color="onAccent" />}
                </View>
              </PressableScale>
            ))}
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  group: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
