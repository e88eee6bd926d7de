import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, PressableScale, Text } from '@/components/ui';

import { useReportRowStyles } from './ReportRow.styles';

interface ReportRowProps {
  leading: ReactNode;
  title: string;
  detail: string;
  /** Greys the title of a task that is no longer open. */
  isMuted?: boolean;
  onPress?: () => void;
}

/** A reason or a recommended task: a bold line with its evidence below. */
export function ReportRow({ leading, title, detail, isMuted, onPress }: ReportRowProps): ReactNode {
  const styles = useReportRowStyles();
  return (
    <PressableScale
      aria-label={`${title}. ${detail}`}
      disabled={!onPress}
      isDimmed={false}
      pressedScale={1}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="cardTitle" color={isMuted ? 'textSecondary' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {detail}
        </Text>
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </PressableScale>
  );
}
