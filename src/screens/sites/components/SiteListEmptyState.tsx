import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { EmptyState } from '../../../components/ui';
import { useIsSupervisor } from '../../../hooks/useSession';

export function SiteListEmptyState() {
  const navigation = useNavigation();
  return useIsSupervisor() ? (
    <EmptyState
      icon={RadioTower}
      title="No sites yet — add one"
      message="Add your first site here, or import a list from a computer."
      action={{
        label: 'Add site',
        icon: Plus,
        onPress: () => navigation.navigate('SiteEditor', {}),
      }}
    />
  ) : (
    <EmptyState
      icon={RadioTower}
      title="No sites assigned"
      message="A site appears here when your supervisor gives it to you, or assigns you work there."
    />
  );
}
