import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { foregrounds, type Foreground } from '../../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: Foreground;
}

/** Decorative: the adjacent text or the enclosing control carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = 'default' }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={foregrounds[color]} />
    </View>
  );
}
