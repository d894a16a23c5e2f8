import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useState } from 'react';
import {
  Avatar,
  Button,
  Card,
  Grid,
  IconTile,
  LabeledValue,
  ListRow,
  RowGroup,
  SectionHeader,
  StackPage,
  Text,
} from '../../components/ui';
import { useSignOut } from '../../components/useSignOut';
import { useRuntime } from '../../hooks/useRuntime';
import {
  useCurrentUser,
  useOrganisation,
  useSignInDetails,
} from '../../hooks/useSession';
import { getRoleLabel } from '../../rules/team';
import type { ScreenProps } from '../../types/routes';
import { formatServerUrl } from '../../utils/formatServerUrl';
import { NotificationToggles } from './components/NotificationToggles';
import { PasswordChangeSheet } from './components/PasswordChangeSheet';
import { ProfileSheet } from './components/ProfileSheet';
import { SyncStatusRow } from './components/SyncStatusRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useCurrentUser();
  const organisation = useOrganisation();
  const { serverUrl } = useSignInDetails();
  const { appVersion } = useRuntime().services.deviceInfo;
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'profile' | 'password' | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <StackPage title="Settings" onBack={navigation.goBack}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.name} size="large" />}
          title={user.name}
          subtitle={user.email}
        >
          <Text variant="label" color="primary">
            {getRoleLabel(user)}
          </Text>
        </ListRow>
        <ListRow
          leading={<IconTile icon={UserPen} />}
          title="Change name"
          onPress={() => setSheet('profile')}
        />
        <ListRow
          leading={<IconTile icon={KeyRound} />}
          title="Change password"
          onPress={() => setSheet('password')}
        />
      </RowGroup>

      <SectionHeader title="Sync" />
      <RowGroup>
        <SyncStatusRow onPress={() => navigation.navigate('SyncQueue')} />
      </RowGroup>

      <SectionHeader title="Notifications" />
      <NotificationToggles />

      <SectionHeader title="About" />
      <Card>
        <Grid>
          <LabeledValue label="Organisation" value={organisation?.name} />
          <LabeledValue label="App version" value={appVersion} />
        </Grid>
        <LabeledValue label="Server" value={formatServerUrl(serverUrl ?? '')} />
      </Card>
      <Button
        variant="destructive"
        icon={LogOut}
        label="Sign out"
        onPress={signOut}
      />

      {sheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordChangeSheet onClose={closeSheet} />}
    </StackPage>
  );
}
