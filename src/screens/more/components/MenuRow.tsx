import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { IconTile, ListRow, Pill } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { formatNumber } from '../../../utils/formatText';
import type { MenuEntry } from '../menu';

export function MenuRow({ entry }: { entry: MenuEntry }) {
  const navigation = useNavigation();
  const { label, icon, tone, route, selectCount } = entry;
  const badge = useAppSelector(state => selectCount?.(state), shallowEqual);
  const countLabel = badge?.count
    ? `${formatNumber(badge.count)} ${badge.suffix}`
    : null;

  function openScreen(): void {
    if (route === 'AlarmList') {
      navigation.navigate(route, {});
    } else {
      navigation.navigate(route);
    }
  }

  return (
    <ListRow
      title={label}
      accessibilityLabel={countLabel ? `${label}, ${countLabel}` : label}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={countLabel && <Pill label={countLabel} tone={badge?.tone} />}
      chevron
      onPress={openScreen}
    />
  );
}
