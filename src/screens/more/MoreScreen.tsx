import { Fragment } from 'react';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  Card,
  ListRow,
  RowGroup,
  SectionHeader,
  TabPage,
  Text,
} from '../../components/ui';
import { useCurrentUser, useOrganisation } from '../../hooks/useSession';
import { getRoleLabel } from '../../rules/team';
import type { TabScreenProps } from '../../types/routes';
import { MenuRow } from './components/MenuRow';
import { listMenuSections } from './menu';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const user = useCurrentUser();
  const organisation = useOrganisation();
  return (
    <TabPage title="More" toolbar={<SyncBanner />}>
      <Card
        accessibilityLabel={`Your profile: ${user.name}`}
        onPress={() => navigation.navigate('Settings')}
      >
        <ListRow
          compact
          chevron
          title={user.name}
          subtitle={[getRoleLabel(user), organisation?.name]
            .filter(Boolean)
            .join(' · ')}
          leading={<Avatar name={user.name} size="large" />}
        >
          <Text variant="label" numberOfLines={1}>
            {user.email}
          </Text>
        </ListRow>
      </Card>
      {listMenuSections(user).map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {entries.map(entry => (
              <MenuRow key={entry.route} entry={entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </TabPage>
  );
}
