import { useEffect, useState, type ReactNode } from 'react';

import { ListGroup, ListRow, Section } from '@/components/ui';
import type { PermissionStatus } from '@/services/permission';
import type { NotificationAction } from '@/services/scheduler';

import type { BrowserServices } from '../browser/browserServices';
import { SAMPLE_SHARES, VOICE_PHRASES } from '../sampleInputs';
import { ActionSection, ChoiceSection } from './MenuSection';

const PERMISSIONS: Record<string, PermissionStatus> = {
  Allowed: 'granted',
  Denied: 'denied',
  'Not asked': 'undetermined',
};
const NOTIFICATION_ACTIONS: Record<string, NotificationAction> = {
  Open: 'open',
  'Mark done': 'markDone',
  Snooze: 'snooze',
};

interface StandInSectionsProps {
  services: BrowserServices;
  closeMenu(): void;
}

/** Makes the app read its permissions again, as a return from the system settings does. */
function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function StandInSections({ services, closeMenu }: StandInSectionsProps): ReactNode {
  const { network, recorder, scheduler, shareReceiver } = services;
  const [initial, setInitial] = useState<[isOnline: boolean, microphone: PermissionStatus]>();
  useEffect(() => {
    void Promise.all([network.isOnline(), recorder.getPermission()]).then(setInitial);
  }, [network, recorder]);
  if (!initial) return null;

  const [isOnline, microphonePermission] = initial;
  return (
    <>
      <ActionSection
        title="Share into the app"
        valuesByLabel={SAMPLE_SHARES}
        onPress={(share) => {
          closeMenu();
          shareReceiver.emitShare(share);
        }}
      />
      <ChoiceSection
        title="Network"
        valuesByLabel={{ Online: true, Offline: false }}
        getValue={() => isOnline}
        onChange={network.setOnline}
      />
      <ChoiceSection
        title="The microphone hears"
        valuesByLabel={VOICE_PHRASES}
        getValue={() => recorder.phrase}
        onChange={(phrase) => Object.assign(recorder, { phrase })}
      />
      <ChoiceSection
        title="Microphone permission"
        valuesByLabel={PERMISSIONS}
        getValue={() => microphonePermission}
        onChange={(status) => {
          recorder.setPermission(status);
          simulateForeground();
        }}
      />
      <ChoiceSection
        title="Notification permission"
        valuesByLabel={PERMISSIONS}
        getValue={() => scheduler.getSnapshot().permission.status}
        onChange={(status) => {
          scheduler.setPermission({ status });
          simulateForeground();
        }}
      />
      <NotificationSections services={services} closeMenu={closeMenu} />
    </>
  );
}

function NotificationSections({ services, closeMenu }: StandInSectionsProps): ReactNode {
  const { scheduler } = services;
  const [action, setAction] = useState<NotificationAction>('open');
  const [notifications] = useState(scheduler.getArmed);

  function fireNotification(id: string): void {
    closeMenu();
    scheduler.emitResponse({ taskId: scheduler.deliver(id).taskId, action });
  }

  return (
    <>
      <ActionSection
        title="Tapping a notification below fires it and chooses"
        valuesByLabel={NOTIFICATION_ACTIONS}
        selectedValue={action}
        onPress={setAction}
      />
      <Section title="Scheduled notifications" variant="label" detail={`${notifications.length}`}>
        <ListGroup>
          {notifications.map(({ id, title, body, fireAt }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${body}\nFires ${new Date(fireAt).toLocaleString()}`}
              onPress={() => fireNotification(id)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
