import { v4 as createId } from 'uuid';

import {
  deleteCategory,
  deleteTag,
  upsertCategory,
  upsertTag,
} from '@/db/repositories/labelEditing';
import { findLabels } from '@/db/repositories/labels';
import { createLabelDraftSchema, type LabelDraft, type LabelKind } from '@/domain/labelEditing';
import { getNextTagColor } from '@/domain/tag';

import { toastActions } from '../slices/toastSlice';
import type { AppThunk } from '../store';
import { commitAndReload } from './board';

/** Updates the label with `id`, or creates one. Rejects with a `ZodError` for an invalid name. */
export const saveLabel = (kind: LabelKind, draft: LabelDraft, id = createId()): AppThunk =>
  commitAndReload(async (session) => {
    const { tags, categories } = await findLabels(session);
    const otherLabels = (kind === 'tag' ? tags : categories).filter((label) => label.id !== id);
    const { name, color } = createLabelDraftSchema(kind, otherLabels).parse(draft);

    if (kind === 'category') await upsertCategory(session, { id, name });
    else await upsertTag(session, { id, name, color: color ?? getNextTagColor(tags) });
  });

const DELETED_MESSAGES = { tag: 'Tag deleted', category: 'Category deleted' };

/** Deletes a label, keeps its tasks and offers Undo. */
export const deleteLabel =
  (kind: LabelKind, id: string): AppThunk =>
  async (dispatch, getState) => {
    const undo = await dispatch(
      commitAndReload(async (session) => {
        const label = await (kind === 'tag' ? deleteTag : deleteCategory)(session, id);
        return label && ({ kind: 'label', label, revision: getState().revision + 1 } as const);
      }),
    );
    if (undo) {
      dispatch(toastActions.showToast({ message: DELETED_MESSAGES[kind], tone: 'info', undo }));
    }
  };
