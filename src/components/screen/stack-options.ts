import type { NativeStackNavigationOptions } from 'expo-router';

const GIG_SHEET_ROUTE_NAME = 'bookings/[id]';
const MODAL_ROUTE_NAME = /(form|picker|new|edit|paste|wrap-up|upgrade)$/;

interface StackRoute {
  key: string;
  name: string;
}

/** Chooses how `route` is presented from its name and its position among `routes`. */
export function getStackOptions(route: StackRoute, routes: StackRoute[]): NativeStackNavigationOptions {
  if (route.name === GIG_SHEET_ROUTE_NAME) return { presentation: 'transparentModal', animation: 'fade' };

  // On iOS, a card that is pushed after a modal appears beneath it.
  const index = routes.findIndex((other) => other.key === route.key);
  const routesBeneath = index === -1 ? routes : routes.slice(0, index);
  if (routesBeneath.some((other) => other.name === GIG_SHEET_ROUTE_NAME))
    return { presentation: 'fullScreenModal' };

  return { animation: MODAL_ROUTE_NAME.test(route.name) ? 'slide_from_bottom' : 'default' };
}
