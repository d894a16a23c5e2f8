import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../../../theme';
import { GradientFill } from '../base/GradientFill';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

interface CreateButtonProps {
  accessibilityLabel?: string;
  onPress(): void;
}

export function CreateButton({
  accessibilityLabel = 'Create',
  onPress,
}: CreateButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <GradientFill variant="action" borderRadius={radii.card} />
      <Icon icon={Plus} size={28} color="inverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.createButton,
    height: sizes.createButton,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
