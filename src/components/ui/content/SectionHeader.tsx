import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Row } from '../base/Flex';
import { Text } from '../base/Text';
import { useIsTextLarge } from '../base/useIsTextLarge';
import { Button } from '../controls/Button';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  link?: { label: string; onPress(): void };
}

export function SectionHeader({ title, detail, link }: SectionHeaderProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row justify="space-between" wrap={isTextLarge}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail ? <Text variant="label">{detail}</Text> : null}
      {link && (
        <Button
          variant="link"
          label={link.label}
          onPress={link.onPress}
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the header.
  link: { marginVertical: -spacing.md },
});
