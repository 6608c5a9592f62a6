import {
  StackActions,
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';
import { isTabName } from './tabs';

interface Target {
  name: string;
  params?: { id?: string };
}

/** A link to another session, firm or chat opens on top of the one in view, which a stack would otherwise replace. */
export const stackRecords = <State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    const shown: Target | undefined = state.routes[state.index];
    const asked = action.type === 'NAVIGATE' ? (action.payload as Target) : undefined;
    const isAnother =
      asked && !isTabName(asked.name) && asked.name === shown?.name && asked.params?.id !== shown.params?.id;
    return stack.getStateForAction(
      state,
      isAnother ? { ...action, ...StackActions.push(asked.name, asked.params) } : action,
      options,
    );
  },
});
