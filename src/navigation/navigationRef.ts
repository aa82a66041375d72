import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppRoutes } from '../types/routes/appRoutes';

export const navigationRef = createNavigationContainerRef<AppRoutes>();
