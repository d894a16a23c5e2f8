import type {
  NavigationAction,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type { RootRoutes } from '../types/routes';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootRoutes>,
  Action
>;

/**
 * Makes `navigate` go back to a screen that is already in the stack. The default moves that screen
 * to the top, and a native stack cannot reorder its screens.
 */
export function returnToOpenScreens<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(
        state,
        action.type === 'NAVIGATE'
          ? { ...action, payload: { ...action.payload, pop: true } }
          : action,
        options,
      ),
  };
}
