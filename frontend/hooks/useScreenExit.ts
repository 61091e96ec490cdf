import {
  CommonActions,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type {RouteName, StackParams} from '../navigation/routes';

type NextRoute = {
  [Name in RouteName]: {name: Name; params: StackParams[Name]};
}[RouteName];

interface ScreenExit {
  /** Removes this screen, or replaces it with `nextRoute`. */
  closeScreen: (nextRoute?: NextRoute) => void;
  /** As `closeScreen`, and also removes the screens before this one, back to the first or to one that holds unsaved input or a call. */
  closeFlow: (nextRoute?: NextRoute) => void;
}

/** True if the screen with `routeKey` dispatched `action` through `useScreenExit`. */
export function isScreenExit(
  action: NavigationAction,
  routeKey: string,
): boolean {
  return action.type === 'RESET' && action.source === routeKey;
}

/**
 * Leaves a screen after its request. `goBack` and `replace` act on the top of the stack,
 * which by then may be another screen, such as the emergency screen.
 */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  const {key} = useRoute();
  const {preventedRoutes} = usePreventRemoveContext();

  function removeRoutes(scope: 'screen' | 'flow', nextRoute?: NextRoute): void {
    const state = navigation.getState();
    const index = state?.routes.findIndex(route => route.key === key) ?? -1;
    if (!state || index < 1) {
      return;
    }
    const guardedIndex = state.routes
      .slice(0, index)
      .findLastIndex(route => preventedRoutes[route.key]?.preventRemove);
    const flowStartIndex = Math.max(guardedIndex, 0) + 1;
    const routes = [
      ...state.routes.slice(0, scope === 'flow' ? flowStartIndex : index),
      ...(nextRoute ? [nextRoute] : []),
      ...state.routes.slice(index + 1),
    ];
    navigation.dispatch(
      CommonActions.reset({...state, routes, index: routes.length - 1}),
    );
  }

  return {
    closeScreen: nextRoute => removeRoutes('screen', nextRoute),
    closeFlow: nextRoute => removeRoutes('flow', nextRoute),
  };
}
