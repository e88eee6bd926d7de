import type { ReactNode } from 'react';

import { LabelEditorSheet } from '@/components/Settings/LabelEditorSheet';
import { LabelList } from '@/components/Settings/LabelList';
import { Banner, EmptyState, IconButton, Screen, StackHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Label, LabelKind } from '@/domain/labelEditing';
import { formatCount } from '@/domain/text';
import { useLabelsScreen } from '@/hooks/useLabelsScreen';

const TEXTS = {
  tag: {
    title: 'Tags',
    illustration: 'tags',
    emptyTitle: 'No tags yet',
    emptyMessage: 'Tags like “work” or “school” let you filter the board. A task can have several.',
    footnote: 'Tap a tag to rename it or change its color. Swipe left to delete it.',
  },
  category: {
    title: 'Categories',
    illustration: 'categories',
    emptyTitle: 'No categories yet',
    emptyMessage: 'Give each task one category, and Analytics shows where your work goes.',
    footnote: 'Tap a category to rename it. Swipe left to delete it.',
  },
} as const;

/** The layout that the Tags and Categories screens share. */
export function LabelsScreen({ kind }: { kind: LabelKind }): ReactNode {
  const model = useLabelsScreen(kind);
  const { labels, editor, retryCounts } = model;
  const texts = TEXTS[kind];
  const isEmpty = labels.length === 0;
  const addLabel = (): void => model.openEditor(null);

  const getUsageText = (label: Label): string | undefined => {
    const taskCount = model.getTaskCount(label);
    if (taskCount === null) return undefined;
    return taskCount === 0 ? 'No tasks' : formatCount(taskCount, 'task');
  };

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        isKeyboardAvoiding={false}
        header={
          <StackHeader
            title={texts.title}
            onBack={model.goBack}
            actions={
              <IconButton icon="add" label={`New ${kind}`} variant="tinted" onPress={addLabel} />
            }
          />
        }
      >
        {retryCounts && !isEmpty && (
          <Banner
            message="The task counts couldn’t be loaded."
            action={{ label: 'Try again', onPress: retryCounts }}
            style={{ marginHorizontal: SPACING.lg, marginBottom: SPACING.sm }}
          />
        )}
        {isEmpty ? (
          <EmptyState
            illustration={texts.illustration}
            title={texts.emptyTitle}
            message={texts.emptyMessage}
            action={{ label: `Add a ${kind}`, onPress: addLabel }}
          />
        ) : (
          <LabelList
            labels={labels}
            footnote={texts.footnote}
            getUsageText={getUsageText}
            onEdit={model.openEditor}
            onDelete={model.requestDelete}
          />
        )}
      </Screen>
      <LabelEditorSheet
        key={editor.key}
        kind={kind}
        isOpen={editor.isOpen}
        label={editor.label}
        newLabelDraft={model.newLabelDraft}
        labels={labels}
        subtitle={editor.label ? getUsageText(editor.label) : undefined}
        onSave={model.saveDraft}
        onDelete={model.requestDelete}
        onClose={model.requestEditorClose}
      />
    </>
  );
}
