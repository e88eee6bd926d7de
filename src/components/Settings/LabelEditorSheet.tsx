import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Sheet, TextField, useForm } from '@/components/ui';
import { MAX_CATEGORY_NAME_LENGTH, MAX_TAG_NAME_LENGTH } from '@/constants/limits';
import {
  createLabelDraftSchema,
  type Label,
  type LabelDraft,
  type LabelKind,
} from '@/domain/labelEditing';
import { createStyleHook } from '@/theme';

import { TagColorPicker } from './TagColorPicker';

interface LabelEditorSheetProps {
  kind: LabelKind;
  isOpen: boolean;
  /** Null for a new label, which starts from `newLabelDraft`. */
  label: Label | null;
  newLabelDraft: LabelDraft;
  /** Every label of `kind`, for the uniqueness check. */
  labels: readonly Label[];
  /** The line under the title, such as the usage count. */
  subtitle?: string;
  onSave: (draft: LabelDraft) => Promise<void>;
  onDelete: (label: Label) => void;
  onClose: (hasChanges: boolean) => void;
}

/** Creates or edits a tag or category. Give it a new `key` for each opening. */
export function LabelEditorSheet({
  kind,
  isOpen,
  label,
  newLabelDraft,
  labels,
  subtitle,
  onSave,
  onDelete,
  onClose,
}: LabelEditorSheetProps): ReactNode {
  const styles = useStyles();
  const { name, color } = label ?? newLabelDraft;
  const otherLabels = labels.filter(({ id }) => id !== label?.id);
  const { values, errors, setValue, validateValues } = useForm(
    createLabelDraftSchema(kind, otherLabels),
    { name, color },
  );
  const hasChanges = values.name !== name || values.color !== color;
  const [isSaving, setIsSaving] = useState(false);

  // A second tap can arrive before `isSaving` has disabled the button.
  const isSavingRef = useRef(false);
  const submitForm = async (): Promise<void> => {
    if (isSavingRef.current) return;
    const draft = validateValues();
    if (!draft) return;
    isSavingRef.current = true;
    setIsSaving(true);
    await onSave(draft);
    isSavingRef.current = false;
    setIsSaving(false);
  };

  return (
    <Sheet
      title={label ? `Edit ${kind}` : `New ${kind}`}
      subtitle={subtitle}
      isOpen={isOpen}
      isGuarded={hasChanges}
      onClose={() => onClose(hasChanges)}
      footer={
        <View style={styles.actions}>
          {label && (
            <IconButton
              icon="trash-outline"
              label={`Delete ${kind}`}
              variant="dangerTinted"
              size={52}
              onPress={() => onDelete(label)}
              style={styles.deleteButton}
            />
          )}
          <Button
            label={label ? 'Save' : `Add ${kind}`}
            isLoading={isSaving}
            onPress={submitForm}
            style={styles.saveButton}
          />
        </View>
      }
    >
      <TextField
        label="Name"
        value={values.name}
        error={errors.name}
        characterLimit={kind === 'tag' ? MAX_TAG_NAME_LENGTH : MAX_CATEGORY_NAME_LENGTH}
        autoFocus={!label}
        autoCapitalize={kind === 'tag' ? 'none' : 'sentences'}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => setValue('name', text)}
        onSubmitEditing={submitForm}
      />
      {kind === 'tag' && (
        <TagColorPicker
          value={values.color}
          onChange={(nextColor) => setValue('color', nextColor)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deleteButton: { borderRadius: radius.card + 2 },
  saveButton: { flex: 1 },
}));
