import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListModeField } from '@/components/Share/ListModeField';
import { ShareActions } from '@/components/Share/ShareActions';
import { ShareNotices } from '@/components/Share/ShareNotices';
import { ShareTextCard } from '@/components/Share/ShareTextCard';
import { DueDateField } from '@/components/Tasks/DueDateField';
import { TagField } from '@/components/Tasks/TagField';
import { AppMark, PriorityControl, Section, Sheet } from '@/components/ui';
import type { PendingShare } from '@/domain/shareDraft';
import { useShareSheet } from '@/hooks/useShareSheet';

interface ShareSheetProps {
  share: PendingShare;
  /** How many shares are queued behind `share`. */
  waitingCount: number;
}

export function ShareSheet({ share, waitingCount }: ShareSheetProps): ReactNode {
  const sheet = useShareSheet(share);
  const { list, duplicate, errors, editDraft } = sheet;
  const { draft } = share;

  return (
    <Sheet
      title="Save to your board"
      subtitle={`Goes into To Do${waitingCount > 0 ? ` · ${waitingCount} more waiting` : ''}`}
      leading={<AppMark />}
      isOpen={sheet.isReady}
      isGuarded={share.isEdited}
      isDismissible={!sheet.isSaving}
      onClose={sheet.requestDiscard}
      footer={
        <ShareActions
          taskCount={list && draft.listMode === 'tasks' ? list.items.length : 1}
          isShortened={draft.omittedLength > 0}
          isSaving={sheet.isSaving}
          error={errors.save}
          onSave={sheet.saveDraft}
          onOpenTask={duplicate ? () => sheet.openDuplicate(duplicate.task.id) : undefined}
        />
      }
    >
      <ShareNotices
        duplicate={duplicate}
        omittedLength={draft.omittedLength}
        hasFiles={share.hasFiles}
      />
      <ShareTextCard
        title={draft.title}
        notes={draft.notes}
        urls={sheet.urls}
        errors={errors}
        onChange={editDraft}
      />
      {list && (
        <ListModeField
          itemCount={list.items.length}
          value={draft.listMode}
          onChange={(listMode) => editDraft({ listMode })}
        />
      )}
      <Section title="Priority" variant="label">
        <PriorityControl value={draft.priority} onChange={(priority) => editDraft({ priority })} />
      </Section>
      <View>
        <DueDateField value={draft.dueAt} onChange={(dueAt) => editDraft({ dueAt })} />
        <TagField
          tags={sheet.tags}
          value={draft.tagNames}
          onChange={(tagNames) => editDraft({ tagNames })}
        />
      </View>
    </Sheet>
  );
}
