import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/constants/theme';
import { createStyleHook, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

function drawTask(colors: Colors): ReactNode {
  return (
    <>
      <Rect x={30} y={56} width={84} height={9} rx={4.5} fill={colors.border} />
      <Rect x={30} y={76} width={36} height={13} rx={5} fill={colors.dangerTint} />
      <Rect x={72} y={76} width={40} height={13} rx={5} fill={colors.primaryTint} />
    </>
  );
}

function drawChart(colors: Colors): ReactNode {
  const curve = 'M30 84C44 84 46 66 60 66S76 80 88 80S104 55 120 55';
  return (
    <>
      <Path d={`${curve}V92H30Z`} fill={colors.primaryTint} />
      <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

function drawList(colors: Colors): ReactNode {
  return (
    <>
      <Circle cx={35} cy={61} r={5} fill={colors.accent} />
      <Rect x={48} y={56.5} width={66} height={9} rx={4.5} fill={colors.border} />
      <Circle cx={35} cy={83} r={5} fill={colors.success} />
      <Rect x={48} y={78.5} width={44} height={9} rx={4.5} fill={colors.border} />
    </>
  );
}

const ILLUSTRATIONS = {
  tasks: { draw: drawTask, icon: 'add', color: 'primary' },
  search: { draw: drawTask, icon: 'search', color: 'primary' },
  filter: { draw: drawTask, icon: 'funnel', color: 'primary' },
  done: { draw: drawTask, icon: 'checkmark', color: 'success' },
  chart: { draw: drawChart, icon: 'trending-up', color: 'primary' },
  tags: { draw: drawList, icon: 'pricetag', color: 'primary' },
  categories: { draw: drawList, icon: 'folder', color: 'primary' },
  assistant: { draw: drawList, icon: 'sparkles', color: 'primary' },
  microphone: { draw: drawList, icon: 'mic', color: 'primary' },
  locked: { draw: drawTask, icon: 'lock-closed', color: 'primary' },
  offline: { draw: drawList, icon: 'cloud-offline', color: 'warning' },
  error: { draw: drawTask, icon: 'alert', color: 'danger' },
} satisfies Record<
  string,
  { draw: (colors: Colors) => ReactNode; icon: IconName; color: ColorName }
>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A decorative drawing of two cards with a round icon. */
export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { draw, icon, color } = ILLUSTRATIONS[name];
  const cardProps = { rx: 12, fill: colors.card, stroke: colors.border };

  return (
    <View aria-hidden>
      <Svg width={168} height={108}>
        <Rect x={22} y={12} width={124} height={56} transform="rotate(-6 84 40)" {...cardProps} />
        <Rect x={14} y={40} width={140} height={64} {...cardProps} />
        {draw(colors)}
      </Svg>
      <View style={[styles.badge, { backgroundColor: colors[color] }]}>
        <Icon name={icon} size={18} color="onPrimary" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ radius }) => ({
  badge: {
    position: 'absolute',
    top: 26,
    right: 2,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
