import type { ReactNode } from 'react';

import { AppMark, Button, Sheet, Text } from '@/components/ui';
import { useShareQueue } from '@/hooks/useShareQueue';

import { ShareSheet } from './ShareSheet';

const REJECTION_MESSAGES = {
  empty: 'The other app didn’t send any text or link. Select some text and share it again.',
  filesOnly:
    'Lanewise saves text and links, not photos or files. Share a link to the file instead.',
};

/** Shows the oldest pending share over whichever screen is open. */
export function ShareSheetHost(): ReactNode {
  const { currentShare, waitingCount, rejection, dismissRejection } = useShareQueue();
  if (currentShare) {
    return <ShareSheet key={currentShare.id} share={currentShare} waitingCount={waitingCount} />;
  }
  if (rejection === null) return null;

  return (
    <Sheet
      title="Nothing to save"
      leading={<AppMark />}
      isOpen
      onClose={dismissRejection}
      footer={<Button label="OK" onPress={dismissRejection} />}
    >
      <Text color="textSecondary">{REJECTION_MESSAGES[rejection]}</Text>
    </Sheet>
  );
}
