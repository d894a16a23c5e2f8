import { StyleSheet, View } from 'react-native';
import { avatarColors, radii } from '../../../theme';
import { Text } from '../base/Text';

const DIMENSIONS = {
  small: { side: 24, fontSize: 10 },
  medium: { side: 40, fontSize: 15 },
  large: { side: 64, fontSize: 24 },
} as const;

function getInitials(name: string): string {
  const [firstLetter = '', ...otherLetters] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (firstLetter + (otherLetters.pop() ?? '')).toUpperCase();
}

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

interface AvatarProps {
  name: string;
  size?: keyof typeof DIMENSIONS;
}

/** Decorative: show `name` beside it. */
export function Avatar({ name, size = 'medium' }: AvatarProps) {
  const { side, fontSize } = DIMENSIONS[size];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: side, height: side, backgroundColor: getAvatarColor(name) },
      ]}
    >
      <Text
        variant="badge"
        color="inverse"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
