// Reanimated skips these while the system's reduce-motion setting is on.
import { FadeIn, LinearTransition } from 'react-native-reanimated';

const DURATION_MS = 200;

export const FADE_IN = FadeIn.duration(DURATION_MS);
export const LIST_TRANSITION = LinearTransition.duration(DURATION_MS);
