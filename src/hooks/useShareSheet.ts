import { useCallback, useState } from 'react';

import { playErrorHaptic, playSuccessHaptic, useConfirm } from '@/components/ui';
import type { Session } from '@/db/database';
import { findDuplicateTask } from '@/db/repositories/sharedItems';
import { findLinks } from '@/domain/links';
import {
  type DuplicateTask,
  getShareDraftErrors,
  type PendingShare,
  type ShareDraft,
} from '@/domain/shareDraft';
import { findList, type SharedList } from '@/domain/shareList';
import type { Tag } from '@/domain/tag';
import { selectTags } from '@/store/selectors';
import { discardShare, editShare, saveShare } from '@/store/thunks/share';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useOpenTask } from './useOpenTask';
import { useSaveOnce } from './useSaveOnce';
import { useAppDispatch, useAppSelector, useRunThunk } from './useStore';

interface ShareSheetModel {
  /** False until the duplicate check has answered, so that its notice precedes the first tap. */
  isReady: boolean;
  urls: string[];
  list: SharedList | null;
  tags: Tag[];
  duplicate: DuplicateTask | null;
  /** The tag field shows its own error. */
  errors: { title?: string; notes?: string; save?: string };
  isSaving: boolean;
  editDraft: (fields: Partial<ShareDraft>) => void;
  saveDraft: () => Promise<void>;
  requestDiscard: () => Promise<boolean>;
  openDuplicate: (taskId: string) => Promise<void>;
}

export function useShareSheet({ id, contentKey, draft, isEdited }: PendingShare): ShareSheetModel {
  const dispatch = useAppDispatch();
  const runThunk = useRunThunk();
  const confirm = useConfirm();
  const openTask = useOpenTask();
  const tags = useAppSelector(selectTags);
  const { isSaving, saveError, runSave } = useSaveOnce();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const duplicateQuery = useDatabaseQuery(
    useCallback(
      (session: Session) =>
        findDuplicateTask(session, { id, contentKey }, findLinks(contentKey)[0]?.url),
      [id, contentKey],
    ),
    !isSaving,
  );
  const { title: titleError, notes: notesError, tags: tagError } = getShareDraftErrors(draft);

  async function saveDraft(): Promise<void> {
    setHasSubmitted(true);
    if (titleError ?? notesError ?? tagError) return playErrorHaptic();
    if (await runSave(saveShare(id))) playSuccessHaptic();
  }

  async function requestDiscard(): Promise<boolean> {
    const isConfirmed =
      !isEdited ||
      (await confirm({
        title: 'Discard this share?',
        message: 'Your changes to it won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) void runThunk(discardShare(id));
    return isConfirmed;
  }

  return {
    isReady: duplicateQuery.status !== 'loading',
    urls: [...new Set(findLinks(draft.notes).map((link) => link.url))],
    list: findList(draft.notes),
    tags,
    duplicate: duplicateQuery.status === 'ready' ? duplicateQuery.data : null,
    errors: {
      title: hasSubmitted ? titleError : undefined,
      notes: notesError,
      save: saveError ?? undefined,
    },
    isSaving,
    // The draft in memory is what gets saved, and a storage failure is reported then.
    editDraft: (fields) => void dispatch(editShare(id, fields)).catch(() => undefined),
    saveDraft,
    requestDiscard,
    openDuplicate: async (taskId) => {
      if (await requestDiscard()) openTask(taskId);
    },
  };
}
