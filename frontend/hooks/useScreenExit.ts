import {
  CommonActions,
  useNavigation,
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
  /** As `closeScreen`, and also removes the screens between this one and the first. */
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

  function removeRoutes(scope: 'screen' | 'flow', nextRoute?: NextRoute): void {
    const state = navigation.getState();
    const index = state?.routes.findIndex(route => route.key === key) ?? -1;
    if (!state || index < 1) {
      return;
    }
    const routes = [
      ...state.routes.slice(0, scope === 'flow' ? 1 : index),
      ...(nextRoute ? [nextRoute] : []),
      ...state.routes.slice(index + 1),
    ];
    navigation.dispatch(
      CommonActions.reset({...state, routes, index: routes.length - 1}),
    );
  }

  return {
    closeScreen: nextRoute => removeRoutes('screen', nextRoute),
    closeFlow(nextRoute) {
      removeRoutes('flow', nextRoute);
      // An earlier screen with unsaved input blocks that whole action.
      removeRoutes('screen', nextRoute);
    },
  };
}
