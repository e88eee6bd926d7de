import { type ReactNode, useRef } from 'react';

import { MODE_CONTENT, MODE_OPTIONS } from '@/components/Assistant/modes';
import { PROMPT_BOX_CLEARANCE, PromptBox } from '@/components/Assistant/PromptBox';
import { RequestFailureBanner } from '@/components/Assistant/RequestFailureBanner';
import { RequestHistory } from '@/components/Assistant/RequestHistory';
import { RequestProgressCard } from '@/components/Assistant/RequestProgressCard';
import {
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  LargeHeader,
  Screen,
  type ScreenScrollView,
  Section,
  SegmentedControl,
} from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useAssistant } from '@/hooks/useAssistant';
import { usePromptFocus } from '@/hooks/usePromptFocus';
import { useResetKey } from '@/hooks/useResetKey';

import { PremiumGate } from './PremiumGate';

const SCROLL_PROPS = {
  keyboardDismissMode: 'on-drag',
  bottomOffset: PROMPT_BOX_CLEARANCE,
} as const;

export function AssistantScreen(): ReactNode {
  // Deleting all data remounts the tab, which drops its prompt and any pending request.
  return <AssistantTab key={useResetKey()} />;
}

/** The hook stays mounted behind the paywall, so the prompt survives a lapse of Premium. */
function AssistantTab(): ReactNode {
  const scrollRef = useRef<ScreenScrollView>(null);
  const assistant = useAssistant(scrollRef);
  const inputRef = usePromptFocus();
  const { mode, prompt, request, history, unopenedProposal } = assistant;
  const isPending = request.status === 'pending';

  return (
    <PremiumGate>
      <Screen
        isScrollable
        scrollRef={scrollRef}
        scrollProps={SCROLL_PROPS}
        header={<LargeHeader title="Assistant" status="Nothing is sent until you ask" />}
      >
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          isDisabled={isPending}
          onChange={assistant.setMode}
        />
        <PromptBox
          inputRef={inputRef}
          mode={mode}
          prompt={prompt}
          error={assistant.promptError}
          canSend={assistant.canSend}
          isPending={isPending}
          onChangePrompt={assistant.setPrompt}
          onSend={assistant.sendPrompt}
          onOpenVoice={assistant.openVoice}
        />

        {!assistant.isOnline && <RequestFailureBanner failure="offline" />}
        {request.status === 'pending' && (
          <RequestProgressCard
            mode={mode}
            progress={request.progress}
            onCancel={assistant.cancelRequest}
          />
        )}
        {request.status === 'failed' && (
          <RequestFailureBanner
            failure={request.failure}
            onRetry={assistant.canSend ? assistant.sendPrompt : undefined}
          />
        )}
        {unopenedProposal?.tasks.length === 0 && (
          <Banner
            tone="primary"
            title="No tasks found"
            message="Say what needs doing and when, such as “Call the dentist tomorrow at 5pm”."
          />
        )}
        {!!unopenedProposal?.tasks.length && (
          <Banner
            tone="success"
            message={`The assistant proposed ${formatCount(unopenedProposal.tasks.length, 'task')}.`}
            action={{ label: 'Review', onPress: () => assistant.openProposal(unopenedProposal) }}
          />
        )}

        {prompt === '' && (
          <Section variant="label" title="Try">
            <ChipRow>
              {MODE_CONTENT[mode].suggestions.map((suggestion) => (
                <Chip
                  key={suggestion.label}
                  label={suggestion.label}
                  onPress={() => assistant.setPrompt(suggestion.prompt)}
                />
              ))}
            </ChipRow>
          </Section>
        )}
        {history.length === 0 && !isPending && (
          <EmptyState
            illustration="assistant"
            title="You have the last word"
            message="Review every answer before it changes your board. Your recent requests will appear here."
          />
        )}
        {history.length > 0 && !isPending && (
          <RequestHistory
            requests={history}
            onReuse={assistant.reuseRequest}
            onClear={assistant.confirmClearHistory}
          />
        )}
      </Screen>
    </PremiumGate>
  );
}
