import { useMediaSource } from '@/hooks/useMediaSource';
import { radius, sizes } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

import { Photo } from './Photo';

interface AvatarProps {
  name: string;
  photoUrl: string | null | undefined;
  size?: number;
}

export function Avatar({ name, photoUrl, size = sizes.iconBox }: AvatarProps) {
  const { colors } = useTheme();
  const source = useMediaSource(photoUrl);
  return (
    <Photo
      name={name}
      source={source}
      initialsSize={size * 0.38}
      style={[
        { width: size, height: size, borderRadius: radius.pill },
        !photoUrl && { borderWidth: 1, borderColor: colors.divider },
      ]}
    />
  );
}
