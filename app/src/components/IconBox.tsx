import type { Tone } from '@/styles/colors';
import { radius, sizes } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export function IconBox({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }) {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: sizes.iconBox,
        height: sizes.iconBox,
        borderRadius: radius.control,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Icon name={icon} color={tone} />
    </Column>
  );
}
