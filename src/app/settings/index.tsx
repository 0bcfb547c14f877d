import { router } from 'expo-router';

import { BackupSettingsRow } from '@/components/backup/BackupSettingsRow';
import { PlanCard } from '@/components/billing/PlanCard';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { SetlistSettings } from '@/components/setlists/SetlistSettings';
import { MoneySettings } from '@/components/settings/MoneySettings';
import { SettingMenuRow } from '@/components/settings/SettingMenuRow';
import { SettingSwitchRow } from '@/components/settings/SettingSwitchRow';

export default function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollBody>
        <PlanCard />
        <SectionHeader title="Money" />
        <MoneySettings />
        <SectionHeader title="On stage" />
        <SetlistSettings />
        <SectionHeader title="Your data" />
        <RowGroup>
          <BackupSettingsRow />
          <SettingSwitchRow
            settingKey="keepsFullResolution"
            icon="image"
            iconColor="expense"
            title="Full-resolution receipts"
            subtitle="Sharper photos that take more space"
          />
          <ListRow
            icon="upload"
            iconColor="income"
            title="Import a spreadsheet"
            subtitle="Venues, gigs, money or songs"
            onPress={() => router.push('/import')}
          />
        </RowGroup>
        <SectionHeader title="App" />
        <RowGroup>
          <ListRow
            icon="zap"
            iconColor="date"
            title="Quick actions"
            subtitle="Choose and order your shortcuts"
            onPress={() => router.push('/settings/quick-actions')}
          />
          <ListRow
            icon="grid"
            iconColor="accent"
            title="App icon"
            subtitle="Pick a look for your home screen"
            onPress={() => router.push('/settings/app-icon')}
          />
          <SettingMenuRow
            settingKey="distanceUnit"
            icon="map"
            iconColor="booked"
            title="Distance"
            labels={{ miles: 'Miles', kilometers: 'Kilometers' }}
          />
          <SettingMenuRow
            settingKey="temperatureUnit"
            icon="thermometer"
            iconColor="booked"
            title="Temperature"
            labels={{ fahrenheit: 'Fahrenheit', celsius: 'Celsius' }}
          />
          <ListRow
            icon="info"
            iconColor="person"
            title="About"
            subtitle="Version, privacy and credits"
            onPress={() => router.push('/settings/about')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
