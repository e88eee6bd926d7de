import { useEffect, useState, type ReactNode } from 'react';

import { Icon, PressableScale, Section, Sheet, Text } from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import type { Scheduler } from '@/services/scheduler';
import { createStyleHook } from '@/theme';

import type { FakeBilling, PurchaseOutcome } from '../fakeBilling';
import { loadBoard } from '../loadBoard';
import type { BoardChoice } from '../sampleData';
import { ActionSection, ChoiceSection } from './MenuSection';

const BOARDS: Record<string, BoardChoice> = {
  Sample: 'sample',
  Overloaded: 'busy',
  'Longest content': 'longest',
  '10,000 tasks': 10_000,
  Empty: 'empty',
};
const PURCHASE_OUTCOMES: Record<string, PurchaseOutcome> = {
  Succeeds: 'success',
  Cancelled: 'cancel',
  Fails: 'failure',
  Pending: 'pending',
};

interface DevMenuProps {
  billing: FakeBilling;
  scheduler: Scheduler;
  /** Sections for the browser's stand-ins. They replace the plain list of notifications. */
  children?: (closeMenu: () => void) => ReactNode;
}

/** A tab on the right edge of the screen, and the sheet that it opens. */
export function DevMenu({ billing, scheduler, children }: DevMenuProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  function closeAndRun(action: () => Promise<unknown>): void {
    closeMenu();
    action().catch(console.error);
  }

  return (
    <>
      <PressableScale aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="construct" size={12} color="onPrimary" />
      </PressableScale>
      <Sheet title="Dev menu" isOpen={isOpen} onClose={closeMenu}>
        <ActionSection
          title="Replace all tasks with"
          valuesByLabel={BOARDS}
          onPress={(board) => closeAndRun(() => dispatch(loadBoard(board)))}
        />
        <ChoiceSection
          title="Next purchase"
          valuesByLabel={PURCHASE_OUTCOMES}
          getValue={() => billing.purchaseOutcome}
          onChange={(outcome) => Object.assign(billing, { purchaseOutcome: outcome })}
        />
        <ActionSection<() => Promise<unknown>>
          title="Store account"
          valuesByLabel={{
            Subscribe: () => billing.completePurchase('yearly', { withTrial: false }),
            Expire: billing.expireSubscription,
            Reset: billing.resetAccount,
          }}
          onPress={closeAndRun}
        />
        {children ? children(closeMenu) : <PendingIdSection scheduler={scheduler} />}
      </Sheet>
    </>
  );
}

function PendingIdSection({ scheduler }: { scheduler: Scheduler }): ReactNode {
  const [ids, setIds] = useState<string[]>([]);
  useEffect(() => void scheduler.getPendingIds().then(setIds), [scheduler]);
  return (
    <Section title="Scheduled notifications" variant="label" detail={String(ids.length)}>
      <Text variant="caption">{ids.join('\n')}</Text>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.chip,
    borderBottomLeftRadius: radius.chip,
    backgroundColor: colors.textSecondary,
  },
}));
