import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Button,
  ChipRow,
  FilterChip,
  SearchField,
  StackPage,
  VirtualList,
  type Option,
} from '../../components/ui';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useListFilter } from '../../hooks/useListFilter';
import { useIsLoading } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { selectMembers, selectRegions } from '../../redux/team/selectors';
import { getMemberStatus } from '../../rules/team';
import type { User } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/formatText';
import { createSearch } from '../../utils/search';
import { ROLE_OPTIONS } from './memberForm';
import { MemberRow } from './components/MemberRow';

type TeamFilters = Record<'role' | 'status' | 'regionId', string | null>;

const NO_FILTERS: TeamFilters = { role: null, status: null, regionId: null };
const STATUS_OPTIONS: Option[] = [
  { value: 'active', label: 'Active' },
  { value: 'invited', label: 'Invited' },
  { value: 'deactivated', label: 'Deactivated' },
];

const searchMembers = createSearch<User>(user => `${user.name} ${user.email}`);
const getKey = (member: User) => member.id;
const renderItem = (member: User) => <MemberRow member={member} />;

function matchesFilters(
  member: User,
  { role, status, regionId }: TeamFilters,
): boolean {
  return (
    (role === null || member.role === role) &&
    (status === null || getMemberStatus(member) === status) &&
    (regionId === null || member.isAdmin || member.regionIds.includes(regionId))
  );
}

export function TeamListScreen({ navigation }: ScreenProps<'TeamList'>) {
  const regions = useAppSelector(selectRegions);
  const isLoading = useIsLoading();
  const refresh = useRefresh();
  const list = useListFilter({
    items: useAppSelector(selectMembers),
    search: searchMembers,
    matches: matchesFilters,
    emptyFilters: NO_FILTERS,
  });

  return (
    <StackPage
      title="Team"
      subtitle={formatCount(list.items.length, 'person', 'people')}
      onBack={navigation.goBack}
      scroll={false}
      toolbar={
        <>
          <SearchField
            placeholder="Search by name or email"
            value={list.query}
            onChangeText={list.setQuery}
          />
          <ChipRow>
            <FilterChip
              label="Role"
              options={ROLE_OPTIONS}
              value={list.filters.role}
              onChange={role => list.setFilter('role', role)}
            />
            <FilterChip
              label="Status"
              options={STATUS_OPTIONS}
              value={list.filters.status}
              onChange={status => list.setFilter('status', status)}
            />
            <FilterChip
              label="Region"
              options={regions.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={list.filters.regionId}
              onChange={regionId => list.setFilter('regionId', regionId)}
            />
          </ChipRow>
        </>
      }
      actions={
        <Button
          icon={UserPlus}
          label="Invite someone"
          onPress={() => navigation.navigate('MemberInvite')}
        />
      }
    >
      <VirtualList
        variant="rows"
        items={list.items}
        getKey={getKey}
        renderItem={renderItem}
        loading={isLoading}
        filtered={list.isFiltered}
        onClearFilters={list.clear}
        {...refresh}
      />
    </StackPage>
  );
}
