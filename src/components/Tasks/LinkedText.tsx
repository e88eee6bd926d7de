import { Fragment, type ReactNode } from 'react';

import { Text } from '@/components/ui';
import { findLinks } from '@/domain/links';
import { createStyleHook } from '@/theme';

interface LinkedTextProps {
  text: string;
  maxLineCount?: number;
  onOpenUrl: (url: string) => void;
}

/** A paragraph of user text whose http and https links are pressable. */
export function LinkedText({ text, maxLineCount, onOpenUrl }: LinkedTextProps): ReactNode {
  const styles = useStyles();
  const links = findLinks(text);
  // On Android, selectable text can swallow a link's press and ignore `numberOfLines`.
  const isSelectable = links.length === 0 && maxLineCount === undefined;

  return (
    <Text color="textSecondary" numberOfLines={maxLineCount} selectable={isSelectable}>
      {links.map(({ url, start }, index) => (
        <Fragment key={start}>
          {text.slice(links[index - 1]?.end ?? 0, start)}
          <Text role="link" color="primary" onPress={() => onOpenUrl(url)} style={styles.link}>
            {url}
          </Text>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createStyleHook(() => ({ link: { textDecorationLine: 'underline' } }));
