import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { EmptyState, StackPage } from '../../../components/ui';

export function SupervisorOnlyPage({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <StackPage title={title} onBack={navigation.goBack}>
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="For supervisors only"
        message="Your own fills and readings are on each site’s Fuel & Power tab."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
