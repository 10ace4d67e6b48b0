import { BackHeader, Screen, ScreenScrollView } from '../../components';
import { PreferencesCard } from './PreferencesCard';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';
import { UnsavedWritesCard } from './UnsavedWritesCard';

export function SettingsScreen() {
  return (
    <Screen>
      <BackHeader title="Settings" />
      <ScreenScrollView>
        <ProfileCard />
        <UnsavedWritesCard />
        <SyncCard />
        <PreferencesCard />
        <SignOutButton />
      </ScreenScrollView>
    </Screen>
  );
}
