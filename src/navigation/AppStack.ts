import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppRoutes } from '../types/routes/appRoutes';

export const AppStack = createNativeStackNavigator<AppRoutes>();

/** For a screen with horizontal drags. From iOS 26, a swipe anywhere would otherwise go back. */
export const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };
