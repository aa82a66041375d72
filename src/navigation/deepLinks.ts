import { getStateFromPath, StackActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useAdapters } from '../contexts/AdaptersContext';
import { useCloseOverlays } from '../contexts/OverlayContext';
import type { PushTarget } from '../services/generated/schema';
import type { AppRoutes } from '../types/routes/appRoutes';
import { navigationRef } from './navigationRef';

const URL_PREFIX = 'covestly://';

const ROUTE_PATHS = {
  Conversation: 'conversations/:conversationId',
  GroupInfo: 'groups/:groupId',
  Invitations: 'invitations',
  MyProfile: 'profile',
  PlanDetail: 'plans/:planId',
  UserProfile: 'users/:userId',
  ValuationDetail: 'valuations/:valuationId',
} satisfies Partial<Record<keyof AppRoutes, string>>;

const NOTIFICATION_PATHS: Partial<Record<string, string>> = {
  conversation: ROUTE_PATHS.Conversation,
  invitations: ROUTE_PATHS.Invitations,
  plan: ROUTE_PATHS.PlanDetail,
  user: ROUTE_PATHS.UserProfile,
  valuation: ROUTE_PATHS.ValuationDetail,
} satisfies Record<PushTarget, string>;

// Screens put ids into request paths, so a link may not contain a query or an escaped character.
const PATH_PATTERN = /^[\w/-]+$/;

/** Returns the route that `url` names, or undefined when it is not one of the app's links. */
export function parseDeepLink(url: string) {
  const path = url.slice(URL_PREFIX.length);
  if (!url.startsWith(URL_PREFIX) || !PATH_PATTERN.test(path)) {
    return undefined;
  }
  return getStateFromPath(path, { screens: ROUTE_PATHS })?.routes[0];
}

/** Returns the link of a notification's PushData, or undefined for a target that is unknown here. */
function getNotificationUrl({ target, targetId }: Record<string, unknown>): string | undefined {
  const path = NOTIFICATION_PATHS[String(target)];
  return path && URL_PREFIX + path.replace(/:\w+/, String(targetId));
}

function isCurrentRoute({ name, params }: { name: string; params?: object }): boolean {
  const currentRoute = navigationRef.getCurrentRoute();
  return currentRoute?.name === name && shallowEqual(currentRoute.params, params);
}

/**
 * Pushes the screen of each opened link or tapped notification, holding it until `canNavigate` is
 * true. Unlike the container's `linking` prop, this keeps a link through sign-in and leaves Home
 * under its screen.
 */
export function useDeepLinks(canNavigate: boolean): void {
  const { pushNotifications } = useAdapters();
  const closeOverlays = useCloseOverlays();
  const [link, setLink] = useState<{ url: string }>();
  const handledLinkRef = useRef(link);

  useEffect(() => {
    Linking.getInitialURL().then((url) => url && setLink({ url }));
    const subscription = Linking.addEventListener('url', ({ url }) => setLink({ url }));
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      pushNotifications.addTapListener((data) => {
        const url = getNotificationUrl(data);
        if (url) setLink({ url });
      }),
    [pushNotifications],
  );

  useEffect(() => {
    if (!canNavigate || !link || link === handledLinkRef.current) {
      return;
    }
    handledLinkRef.current = link;
    const route = parseDeepLink(link.url);
    if (!route) return;
    closeOverlays();
    if (!isCurrentRoute(route)) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
    }
  }, [canNavigate, closeOverlays, link]);
}
