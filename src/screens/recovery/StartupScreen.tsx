import { TabPage } from '../../components/ui';

export function StartupScreen() {
  return <TabPage title="">{null}</TabPage>;
}
