import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const CLOSES_A_SCREEN = ['GO_BACK', 'POP', 'POP_TO_TOP', 'REPLACE'];

/** A form closes itself after saving. If Back got there first, that must not close the screen underneath. */
export function ignoringClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const fromClosedScreen =
        action.source !== undefined && !state.routes.some(({ key }) => key === action.source);
      return fromClosedScreen && CLOSES_A_SCREEN.includes(action.type)
        ? state
        : stack.getStateForAction(state, action, options);
    },
  };
}
