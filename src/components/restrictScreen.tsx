import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { useCurrentUser } from '../hooks/useSession';
import { EmptyState, StackPage } from './ui';

/** A user's role can change while `Screen` is open. */
export function restrictScreen<Props extends object>(
  Screen: ComponentType<Props>,
  audience: 'supervisors' | 'administrators',
): ComponentType<Props> {
  return function RestrictedScreen(props: Props) {
    const navigation = useNavigation();
    const { role, isAdmin } = useCurrentUser();
    const isAllowed =
      audience === 'administrators' ? isAdmin : role === 'supervisor';
    if (isAllowed) {
      return <Screen {...props} />;
    }
    return (
      <StackPage title="No access" onBack={navigation.goBack}>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={`Only for ${audience}`}
          message="Ask an administrator if you need access."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </StackPage>
    );
  };
}
