import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

/** From this text scale, the illustration gives its space to the text. */
const TEXT_ONLY_FONT_SCALE = 1.5;

interface EmptyStateAction {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  onPress: () => void;
}

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Fills the free space with why there is no content and what to do next. Also for errors. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {illustration && fontScale < TEXT_ONLY_FONT_SCALE && <Illustration name={illustration} />}
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} size="small" onPress={() => action.onPress()} />}
          {secondaryAction && (
            <Button
              {...secondaryAction}
              variant="plain"
              size="small"
              onPress={() => secondaryAction.onPress()}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { gap: 6, width: '100%', maxWidth: 320 },
  actions: { alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
}));
