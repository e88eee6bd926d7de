import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RequestFailureBanner } from '@/components/Assistant/RequestFailureBanner';
import { EmptyState, IconButton, Screen, StackHeader } from '@/components/ui';
import { Conversation } from '@/components/Voice/Conversation';
import { LevelMeter } from '@/components/Voice/LevelMeter';
import { TalkButton } from '@/components/Voice/TalkButton';
import { PendingReply, RecorderNoticeBanner } from '@/components/Voice/VoiceStatus';
import { useVoice } from '@/hooks/useVoice';
import { useVoiceRecorder } from '@/hooks/useVoiceRecorder';
import type { RootScreenProps } from '@/navigation/routes';
import { createStyleHook } from '@/theme';

import { PremiumGate } from './PremiumGate';

export function VoiceScreen({ navigation }: RootScreenProps<'Voice'>): ReactNode {
  return (
    <PremiumGate onClose={() => navigation.goBack()}>
      <VoiceMode />
    </PremiumGate>
  );
}

function VoiceMode(): ReactNode {
  const styles = useStyles();
  const voice = useVoice();
  const recorder = useVoiceRecorder(voice.sendRecording);
  const { meter, notice, permission } = recorder;
  const { failure, isOnline, isPending } = voice;

  const header = (
    <StackHeader
      title="Voice"
      backVariant="collapse"
      onBack={voice.close}
      actions={
        permission !== 'denied' && (
          <IconButton icon="keypad" label="Type instead" onPress={voice.switchToTyping} />
        )
      }
    />
  );

  if (permission === 'denied') {
    return (
      <Screen isScrollable header={header}>
        <EmptyState
          illustration="microphone"
          title="The microphone is off"
          message="Voice Mode needs the microphone, and only listens while you hold the button. Allow it in your phone’s settings, or type your request."
          action={{ label: 'Open settings', onPress: voice.openSystemSettings }}
          secondaryAction={{ label: 'Type instead', onPress: voice.switchToTyping }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isKeyboardAvoiding={false}>
      <Conversation
        entries={voice.entries}
        onConfirmNewTask={voice.confirmNewTask}
        onConfirmChange={voice.confirmChange}
        onChooseTask={voice.chooseTask}
        onDismiss={voice.dismissEntry}
        onOpenTask={voice.openTask}
      />
      <View style={styles.controls}>
        {!isOnline && <RequestFailureBanner failure="offline" />}
        {isOnline && failure && <RequestFailureBanner failure={failure} />}
        {notice && !failure && <RecorderNoticeBanner notice={notice} />}
        {meter && <LevelMeter levels={meter.levels} durationMs={meter.durationMs} />}
        {isPending && <PendingReply onCancel={voice.resetRequest} />}
        <TalkButton
          isRecording={meter !== null}
          isDisabled={!isOnline || isPending || permission === null}
          level={meter?.levels.at(-1) ?? 0}
          idleHint={permission === 'undetermined' ? 'Tap to allow the microphone' : 'Hold to talk'}
          onStart={() => {
            voice.resetRequest();
            recorder.startRecording();
          }}
          onFinish={recorder.finishRecording}
          onCancel={recorder.cancelRecording}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
