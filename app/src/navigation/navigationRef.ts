import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** For navigation that no screen starts, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
