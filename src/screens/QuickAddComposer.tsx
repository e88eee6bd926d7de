import { type ReactNode, useRef } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { QuickAddActions } from '@/components/QuickAdd/QuickAddActions';
import { QuickAddChips } from '@/components/QuickAdd/QuickAddChips';
import { QuickAddHeading } from '@/components/QuickAdd/QuickAddHeading';
import { QuickAddInput } from '@/components/QuickAdd/QuickAddInput';
import { FieldMessage, Sheet } from '@/components/ui';
import { MAX_TITLE_LENGTH } from '@/constants/limits';
import type { TaskStatus } from '@/domain/task';
import { useQuickAdd } from '@/hooks/useQuickAdd';
import { useResetKey } from '@/hooks/useResetKey';

interface QuickAddComposerProps {
  isOpen: boolean;
  /** The column that tasks go into until the user picks another. */
  status: TaskStatus;
  onClose: () => void;
}

export function QuickAddComposer(props: QuickAddComposerProps): ReactNode {
  return <ComposerSheet key={useResetKey()} {...props} />;
}

function ComposerSheet({ isOpen, status, onClose }: QuickAddComposerProps): ReactNode {
  const composer = useQuickAdd(status, onClose);
  const { text, parsed, feedback } = composer;
  const inputRef = useRef<TextInputInstance>(null);

  function addTask(): void {
    void composer.addTask();
    inputRef.current?.focus();
  }

  function applySuggestion(nextText: string): void {
    composer.changeText(nextText);
    inputRef.current?.focus();
  }

  return (
    <Sheet
      title="Quick add"
      isHeaderHidden
      isOpen={isOpen}
      onClose={composer.closeComposer}
      footer={
        <QuickAddActions
          status={composer.status}
          canAdd={text.trim() !== ''}
          onChangeStatus={composer.changeStatus}
          onOpenEditor={composer.openEditor}
          onAdd={addTask}
        />
      }
    >
      <View>
        <QuickAddHeading
          confirmation={feedback?.tone === 'success' ? feedback.message : undefined}
          onClose={composer.closeComposer}
        />
        <QuickAddInput
          ref={inputRef}
          text={text}
          highlights={parsed.tokens}
          onChangeText={composer.changeText}
          onSubmit={addTask}
        />
        <FieldMessage
          error={feedback?.tone === 'error' ? feedback.message : undefined}
          characterLimit={MAX_TITLE_LENGTH}
          countedText={parsed.title}
        />
        <QuickAddChips
          parsed={parsed}
          suggestions={composer.suggestions}
          tags={composer.tags}
          onDismissTokens={composer.dismissTokens}
          onApplySuggestion={applySuggestion}
        />
      </View>
    </Sheet>
  );
}
