import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card, FieldMessage, TextInput } from '@/components/ui';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { ShareDraft } from '@/domain/shareDraft';
import { replaceLineBreaks } from '@/domain/text';
import { createStyleHook } from '@/theme';

import { LinkCard } from './LinkCard';

/** Longer notes scroll inside their field, so that the controls under them stay within reach. */
const NOTES_MAX_HEIGHT = 132;

interface ShareTextCardProps {
  title: string;
  notes: string;
  /** The distinct links in `notes`. */
  urls: readonly string[];
  errors: { title?: string; notes?: string };
  onChange: (fields: Partial<ShareDraft>) => void;
}

/** The editable title and notes. Notes that hold only a link start out as its card alone. */
export function ShareTextCard({
  title,
  notes,
  urls,
  errors,
  onChange,
}: ShareTextCardProps): ReactNode {
  const styles = useStyles();
  const [url] = urls;
  const [notesState, setNotesState] = useState<'hidden' | 'shown' | 'requested'>(
    notes === url ? 'hidden' : 'shown',
  );

  return (
    <Card style={styles.card}>
      <View>
        <TextInput
          label="Title"
          variant="prompt"
          weight="semibold"
          placeholder="Title"
          value={title}
          onChangeText={(text) => onChange({ title: replaceLineBreaks(text) })}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          style={styles.title}
        />
        <FieldMessage error={errors.title} characterLimit={MAX_TITLE_LENGTH} countedText={title} />
      </View>
      {notesState !== 'hidden' && (
        <View>
          <TextInput
            label="Notes"
            placeholder="Notes"
            value={notes}
            onChangeText={(text) => onChange({ notes: text })}
            autoFocus={notesState === 'requested'}
            multiline
            style={styles.notes}
          />
          <FieldMessage
            error={errors.notes}
            characterLimit={MAX_NOTES_LENGTH}
            countedText={notes}
          />
        </View>
      )}
      {url !== undefined && (
        <LinkCard
          url={url}
          otherLinkCount={urls.length - 1}
          onEditNotes={notesState === 'hidden' ? () => setNotesState('requested') : undefined}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  card: { gap: spacing.xs, padding: 14, paddingTop: spacing.xs },
  title: { paddingTop: 10, paddingBottom: 10 },
  notes: { maxHeight: NOTES_MAX_HEIGHT, marginBottom: spacing.xs, color: colors.textSecondary },
}));
