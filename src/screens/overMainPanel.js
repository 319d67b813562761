import { CommonActions } from '@react-navigation/native';

/** The action that leaves one screen on the main panel, in place of all that were there. */
export const overMainPanel = (name) => (state) => {
  const screen = state.routes.find((route) => route.name === name) ?? { name };
  return CommonActions.reset({ ...state, routes: [state.routes[0], screen], index: 1 });
};
