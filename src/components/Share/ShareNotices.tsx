import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { STATUS_LABELS } from '@/domain/task';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import type { DuplicateTask } from '@/domain/shareDraft';
import { formatCount } from '@/domain/text';

const DUPLICATE_TITLES: Record<DuplicateTask['reason'], string> = {
  sameLink: 'This link is already on your board',
  sameShare: 'You already saved this',
};

interface ShareNoticesProps {
  duplicate: DuplicateTask | null;
  omittedLength: number;
  hasFiles: boolean;
}

/** What the user should know before saving. */
export function ShareNotices({ duplicate, omittedLength, hasFiles }: ShareNoticesProps): ReactNode {
  return (
    <>
      {duplicate && (
        <Banner
          tone="primary"
          icon="copy-outline"
          title={DUPLICATE_TITLES[duplicate.reason]}
          message={`“${duplicate.task.title}” is in ${STATUS_LABELS[duplicate.task.status]}.`}
        />
      )}
      {omittedLength > 0 && (
        <Banner
          title="This is too long to save in full"
          message={`Notes hold ${formatCount(MAX_NOTES_LENGTH, 'character')}, so the last ${formatCount(omittedLength, 'character')} will be left out.`}
        />
      )}
      {hasFiles && (
        <Banner
          tone="neutral"
          icon="attach"
          message="Only the text is saved, not the attached files."
        />
      )}
    </>
  );
}
