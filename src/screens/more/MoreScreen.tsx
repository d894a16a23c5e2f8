import { TabPage } from '../../components/ui';

export function MoreScreen() {
  return <TabPage title="More">{null}</TabPage>;
}
