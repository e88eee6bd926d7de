import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PrivacyFact } from '@/components/Settings/PrivacyFact';
import {
  Icon,
  Illustration,
  ListGroup,
  ListRow,
  Screen,
  Section,
  StackHeader,
  Text,
} from '@/components/ui';
import { usePrivacyScreen } from '@/hooks/usePrivacyScreen';
import { createStyleHook } from '@/theme';

const BACKUP_TEXTS = {
  ios: 'Your iPhone’s own backup includes your tasks, so they come with you to a new iPhone. You can leave Lanewise out in your iCloud backup settings.',
  android:
    'Your tasks are left out of cloud backups. They come with you in a direct phone-to-phone transfer.',
};

export function PrivacyScreen(): ReactNode {
  const styles = useStyles();
  const { osName, areCrashReportsEnabled, openPolicy, goBack } = usePrivacyScreen();

  return (
    <Screen
      isScrollable
      header={<StackHeader title="Privacy" onBack={goBack} />}
      contentStyle={styles.content}
    >
      <View style={styles.introduction}>
        <Illustration name="locked" />
        <Text role="heading" variant="title" align="center">
          Your tasks are yours
        </Text>
        <Text color="textSecondary" align="center">
          There’s no account, no advertising and no tracking. Without Premium or crash reports,
          Lanewise never contacts its server.
        </Text>
      </View>

      <Section title="What stays on your phone">
        <ListGroup>
          <PrivacyFact
            icon="albums"
            title="Your board"
            text="Tasks, notes, tags and settings are stored only here. Reminders, search and Analytics all work on the phone."
          />
          <PrivacyFact icon="phone-portrait" title="Backups" text={BACKUP_TEXTS[osName]} />
        </ListGroup>
      </Section>

      <Section title="What can leave your phone">
        <ListGroup>
          <PrivacyFact
            icon="sparkles"
            title="Assistant requests"
            text="Only when you ask, your request, the time and your time zone go to the Lanewise server, which passes them to an AI service. The Lanewise server doesn’t store or log them."
          />
          <PrivacyFact
            icon="pulse"
            title="Workload analysis"
            text="It also sends each open task’s title, status, priority, due date and subtask counts. Notes and descriptions are never sent."
          />
          <PrivacyFact
            icon="mic"
            title="Voice"
            text="Your recording is sent the same way to be turned into text, then deleted from your phone and the Lanewise server. No task goes with it, unless you ask for a workload analysis."
          />
          <PrivacyFact
            icon="card"
            title="Premium"
            text="The server keeps a random ID for this install, your subscription’s status and a daily request count. It never sees your name or payment details."
          />
          <PrivacyFact
            icon="bug"
            title={`Crash reports are ${areCrashReportsEnabled ? 'on' : 'off'}`}
            text="A report holds the type of error, where in the app it happened, and the app and system versions. It has no task content and nothing that identifies you."
          />
        </ListGroup>
      </Section>

      <Section title="What you control">
        <ListGroup>
          <PrivacyFact
            icon="share"
            title="Take it with you"
            text="Export everything as one file from Settings, whenever you like."
          />
          <PrivacyFact
            icon="trash"
            title="Erase it"
            text="Delete all data removes everything from this phone. It doesn’t reach files you exported or earlier phone backups."
          />
        </ListGroup>
      </Section>

      {openPolicy && (
        <ListGroup>
          <ListRow
            role="link"
            icon="document-text-outline"
            title="Read the full privacy policy"
            trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
            onPress={openPolicy}
          />
        </ListGroup>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { gap: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.sm },
}));
