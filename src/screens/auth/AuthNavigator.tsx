import { TabPage } from '../../components/ui';

export function AuthNavigator() {
  return <TabPage title="Sign in">{null}</TabPage>;
}
