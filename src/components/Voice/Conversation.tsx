import { type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Task } from '@/domain/task';
import type { ChangeEntry, NewTaskEntry, VoiceEntry } from '@/domain/voiceConversation';
import { createStyleHook, useMotion } from '@/theme';

import { ChangeCard } from './ChangeCard';
import { MessageBubble } from './MessageBubble';
import { NewTaskCard } from './NewTaskCard';
import { VoiceWelcome } from './VoiceWelcome';

/** Keeps the buttons of the newest card above the toast that confirms an earlier one. */
const TOAST_CLEARANCE = 100;

interface ConversationProps {
  entries: VoiceEntry[];
  onConfirmNewTask: (entry: NewTaskEntry) => void;
  onConfirmChange: (entry: ChangeEntry) => void;
  onChooseTask: (entryId: string, task: Task) => void;
  onDismiss: (entryId: string) => void;
  onOpenTask: (taskId: string) => void;
}

export function Conversation({
  entries,
  onConfirmNewTask,
  onConfirmChange,
  onChooseTask,
  onDismiss,
  onOpenTask,
}: ConversationProps): ReactNode {
  const styles = useStyles();
  const motion = useMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrolledEntryCountRef = useRef(0);

  /** Follows a new turn only, so that deciding on an earlier card keeps it in view. */
  function scrollToNewEntries(): void {
    if (entries.length === scrolledEntryCountRef.current) return;
    scrolledEntryCountRef.current = entries.length;
    scrollRef.current?.scrollToEnd({ animated: !motion.isReduced });
  }

  function renderEntry(entry: VoiceEntry): ReactNode {
    switch (entry.kind) {
      case 'message':
        return <MessageBubble speaker={entry.speaker} text={entry.text} />;
      case 'newTask':
        return (
          <NewTaskCard
            entry={entry}
            onConfirm={() => onConfirmNewTask(entry)}
            onDismiss={() => onDismiss(entry.id)}
            onOpen={() => onOpenTask(entry.id)}
          />
        );
      case 'change':
        return (
          <ChangeCard
            entry={entry}
            onChoose={(task) => onChooseTask(entry.id, task)}
            onConfirm={() => onConfirmChange(entry)}
            onDismiss={() => onDismiss(entry.id)}
            onOpen={onOpenTask}
          />
        );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToNewEntries}
      // The level meter and notices shrink the view, which would hide the newest card.
      onLayout={() => entries.length > 0 && scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={[styles.content, entries.length > 0 && styles.toastClearance]}
    >
      {entries.length === 0 && <VoiceWelcome />}
      {entries.map((entry) => (
        <Animated.View key={entry.id} entering={motion.fadeIn} style={styles.entry}>
          {renderEntry(entry)}
        </Animated.View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  toastClearance: { paddingBottom: TOAST_CLEARANCE },
  entry: { gap: spacing.sm },
}));
