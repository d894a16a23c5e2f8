import { TabPage } from '../../components/ui';

export function HomeScreen() {
  return <TabPage title="Home">{null}</TabPage>;
}
