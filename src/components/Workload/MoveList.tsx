import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDateFormatter, useNow } from '@/components/Clock/ClockContext';
import {
  Badge,
  Button,
  CheckboxMark,
  Icon,
  ListGroup,
  playSelectionHaptic,
  PressableScale,
  Section,
  Text,
} from '@/components/ui';
import { formatCount } from '@/domain/text';
import type { RiskLevel } from '@/domain/workloadReport';
import type { ReviewedMove } from '@/domain/workloadReview';
import { createStyleHook } from '@/theme';

import { useReportRowStyles } from './ReportRow.styles';
import { RISK_LEVELS } from './riskLevels';

const SKIP_REASONS: Partial<Record<ReviewedMove['state'], string>> = {
  outdated: 'Skipped: it changed since this report',
  breaksDependency: 'Skipped: another task needs it earlier',
};

const STATE_ICONS = {
  applied: { name: 'checkmark-circle', color: 'success' },
  outdated: { name: 'remove-circle-outline', color: 'textSecondary' },
  breaksDependency: { name: 'git-branch-outline', color: 'textSecondary' },
} as const;

interface MoveListProps {
  moves: readonly ReviewedMove[];
  selectedTaskIds: readonly string[];
  level: RiskLevel;
  /** Null when it is not known for the current selection. */
  levelAfterMoves: RiskLevel | null;
  isApplying: boolean;
  onToggle: (taskId: string) => void;
  onApply: () => void;
}

export function MoveList(props: MoveListProps): ReactNode {
  const { moves, selectedTaskIds, level, levelAfterMoves, isApplying, onToggle, onApply } = props;
  const styles = useStyles();
  if (moves.length === 0) return null;

  const selectedCount = selectedTaskIds.length;
  return (
    <Section title="Lighten the week">
      <ListGroup>
        {moves.map((move) => (
          <MoveRow
            key={move.task.id}
            move={move}
            isSelected={selectedTaskIds.includes(move.task.id)}
            onToggle={onToggle}
          />
        ))}
        {moves.some(({ state }) => state === 'available') && (
          <View style={styles.footer}>
            {levelAfterMoves && (
              <View accessible style={styles.levels}>
                <Text variant="label" color="textSecondary" style={styles.levelsLabel}>
                  Risk after these moves
                </Text>
                {levelAfterMoves !== level && (
                  <>
                    <Badge label={RISK_LEVELS[level].label} tone={RISK_LEVELS[level].tone} />
                    <Icon name="arrow-forward" size={14} color="textSecondary" />
                  </>
                )}
                <Badge
                  label={`${levelAfterMoves === level ? 'Still ' : ''}${RISK_LEVELS[levelAfterMoves].label}`}
                  tone={RISK_LEVELS[levelAfterMoves].tone}
                />
              </View>
            )}
            <Button
              label={
                selectedCount > 0
                  ? `Move ${formatCount(selectedCount, 'due date')}`
                  : 'Select a move'
              }
              isDisabled={selectedCount === 0}
              isLoading={isApplying}
              onPress={onApply}
            />
          </View>
        )}
      </ListGroup>
    </Section>
  );
}

interface MoveRowProps {
  move: ReviewedMove;
  isSelected: boolean;
  onToggle: (taskId: string) => void;
}

function MoveRow({ move, isSelected, onToggle }: MoveRowProps): ReactNode {
  const styles = useStyles();
  const rowStyles = useReportRowStyles();
  const formatter = useDateFormatter();
  const now = useNow();
  const { task, state } = move;
  const fromDate = formatter.formatDate(move.fromDueAt, now);
  const toDate = formatter.formatDate(move.toDueAt, now);
  const skipReason = SKIP_REASONS[state];

  return (
    <PressableScale
      role="checkbox"
      aria-label={`${task.title}. ${skipReason ?? `From ${fromDate} to ${toDate}`}`}
      aria-checked={isSelected || state === 'applied'}
      disabled={state !== 'available'}
      isDimmed={false}
      pressedScale={1}
      onPress={() => {
        playSelectionHaptic();
        onToggle(task.id);
      }}
      style={rowStyles.row}
    >
      {state === 'available' ? (
        <CheckboxMark isChecked={isSelected} />
      ) : (
        <Icon {...STATE_ICONS[state]} size={22} />
      )}
      <View style={rowStyles.texts}>
        <Text variant="cardTitle" color={skipReason ? 'textSecondary' : 'text'} numberOfLines={3}>
          {task.title}
        </Text>
        {skipReason ? (
          <Text variant="label" weight="regular" color="textSecondary">
            {skipReason}
          </Text>
        ) : (
          <View style={styles.dates}>
            <Text variant="label" weight="regular" color="textSecondary" style={styles.oldDate}>
              {fromDate}
            </Text>
            <Icon name="arrow-forward" size={12} color="textSecondary" />
            <Text variant="label" weight="semibold" color="success">
              {toDate}
            </Text>
          </View>
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  oldDate: { textDecorationLine: 'line-through' },
  footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  levels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  levelsLabel: { flexGrow: 1 },
}));
