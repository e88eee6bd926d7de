import type { ReactNode } from 'react';

import { ReminderSection } from '@/components/Settings/ReminderSection';
import { ThemeSection } from '@/components/Settings/ThemeSection';
import { VersionFooter } from '@/components/Settings/VersionFooter';
import { LargeHeader, ListGroup, ListRow, Screen } from '@/components/ui';
import { useSettingsScreen } from '@/hooks/useSettingsScreen';

import { DataSection } from './settings/DataSection';
import { SubscriptionSection } from './settings/SubscriptionSection';

export function SettingsScreen(): ReactNode {
  const { scrollRef, settings, ...model } = useSettingsScreen();

  return (
    <Screen
      isScrollable
      scrollRef={scrollRef}
      header={<LargeHeader title="Settings" status="No account. No tracking." />}
    >
      <SubscriptionSection />
      <ThemeSection value={settings.theme} onChange={(theme) => model.changeSettings({ theme })} />
      <ReminderSection
        isEnabled={settings.remindersEnabled}
        permission={model.permission}
        hasExactAlarmSetting={model.hasExactAlarmSetting}
        onToggle={(remindersEnabled) => model.changeSettings({ remindersEnabled })}
        onPermissionPress={model.changePermission}
        onExactAlarmsPress={model.changeExactAlarms}
      />
      <ListGroup>
        <ListRow
          icon="pricetags-outline"
          title="Tags"
          value={model.tagCount.toLocaleString()}
          onPress={() => model.openScreen('Tags')}
        />
        <ListRow
          icon="folder-outline"
          title="Categories"
          value={model.categoryCount.toLocaleString()}
          onPress={() => model.openScreen('Categories')}
        />
      </ListGroup>
      <DataSection />
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => model.openScreen('Privacy')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete all data"
          tone="danger"
          isLoading={model.isDeletingData}
          onPress={() => void model.requestDeleteAllData()}
        />
      </ListGroup>
      <VersionFooter version={model.appVersion} />
    </Screen>
  );
}
