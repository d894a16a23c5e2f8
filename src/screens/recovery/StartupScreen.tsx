import RadioTower from 'lucide-react-native/icons/radio-tower';
import { ActivityIndicator } from 'react-native';
import { Column, IconTile, Page, Text } from '../../components/ui';
import { colors } from '../../theme';

export function StartupScreen() {
  return (
    <Page centered>
      <Column gap="lg" align="center">
        <IconTile icon={RadioTower} tone="brand" size="large" />
        <Text variant="title">Mastline</Text>
        <ActivityIndicator aria-label="Starting" color={colors.primary} />
      </Column>
    </Page>
  );
}
