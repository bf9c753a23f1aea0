import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors, type ColorName } from './theme';

/** Import each icon from `lucide-react-native/icons/<name>`: the package root would bundle all of them. */
export type IconComponent = LucideIcon;

type IconProps = { icon: IconComponent; size?: number; color?: ColorName };

export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  return <Glyph size={size} color={colors[color]} strokeWidth={2} aria-hidden />;
}
