import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppRoutes } from '../types/routes/appRoutes';

export const AppStack = createNativeStackNavigator<AppRoutes>();
