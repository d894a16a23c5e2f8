import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import {
  Button,
  IconTile,
  ListRow,
  StackPage,
  Text,
  VirtualList,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import {
  useIsLoading,
  useRecords,
  useRelatedRecords,
} from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectRegions } from '../../redux/team/selectors';
import type { Region } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { RegionSheet } from './components/RegionSheet';
import { formatTimeZone } from './timeZones';

function RegionRow({ region, onPress }: { region: Region; onPress(): void }) {
  const siteCount = useRelatedRecords('site', 'regionId', region.id).length;
  const memberCount = useRecords('user').filter(
    user => user.active && !user.isAdmin && user.regionIds.includes(region.id),
  ).length;
  return (
    <ListRow
      leading={<IconTile icon={MapIcon} />}
      title={region.name}
      subtitle={`${formatCount(siteCount, 'site')} · ${formatCount(memberCount, 'team member')}`}
      onPress={onPress}
    >
      <Text variant="caption">{formatTimeZone(region.timeZone)}</Text>
    </ListRow>
  );
}

const getKey = (region: Region) => region.id;

export function RegionListScreen({ navigation }: ScreenProps<'RegionList'>) {
  const regions = useAppSelector(selectRegions);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const [editor, setEditor] = useState<{ region: Region | null } | null>(null);
  const renderItem = useCallback(
    (region: Region) => (
      <RegionRow region={region} onPress={() => setEditor({ region })} />
    ),
    [],
  );

  return (
    <StackPage
      title="Regions"
      subtitle="Supervisors see the sites of their regions"
      onBack={navigation.goBack}
      scroll={false}
      toolbar={<ConnectionNotice />}
      actions={
        <Button
          icon={Plus}
          label="Add region"
          onPress={() => setEditor({ region: null })}
        />
      }
    >
      <VirtualList
        variant="rows"
        items={regions}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        {...refresh}
      />
      {editor && (
        <RegionSheet region={editor.region} onClose={() => setEditor(null)} />
      )}
    </StackPage>
  );
}
