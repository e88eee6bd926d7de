import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton, Sheet, TextField } from '@/components/ui';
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
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm<LabelDraft>({
    defaultValues: { name, color },
    resolver: zodResolver(createLabelDraftSchema(kind, otherLabels)),
  });

  // A second tap can arrive before `isSubmitting` has disabled the button.
  const isSavingRef = useRef(false);
  const submitForm = async (): Promise<void> => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await handleSubmit(onSave)();
    isSavingRef.current = false;
  };

  return (
    <Sheet
      title={label ? `Edit ${kind}` : `New ${kind}`}
      subtitle={subtitle}
      isOpen={isOpen}
      isGuarded={isDirty}
      onClose={() => onClose(isDirty)}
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
            isLoading={isSubmitting}
            onPress={submitForm}
            style={styles.saveButton}
          />
        </View>
      }
    >
      <LabelFields kind={kind} control={control} autoFocus={!label} onSubmit={submitForm} />
    </Sheet>
  );
}

interface LabelFieldsProps {
  kind: LabelKind;
  control: Control<LabelDraft>;
  autoFocus: boolean;
  onSubmit: () => void;
}

function LabelFields({ kind, control, autoFocus, onSubmit }: LabelFieldsProps): ReactNode {
  const name = useController({ control, name: 'name' });
  const color = useController({ control, name: 'color' });

  return (
    <>
      <TextField
        label="Name"
        value={name.field.value}
        error={name.fieldState.error?.message}
        characterLimit={kind === 'tag' ? MAX_TAG_NAME_LENGTH : MAX_CATEGORY_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize={kind === 'tag' ? 'none' : 'sentences'}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={name.field.onChange}
        onSubmitEditing={onSubmit}
      />
      {kind === 'tag' && (
        <TagColorPicker value={color.field.value} onChange={color.field.onChange} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deleteButton: { borderRadius: radius.card + 2 },
  saveButton: { flex: 1 },
}));
