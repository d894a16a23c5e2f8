import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { FormRoute } from '../../types/outbox';

/** A stored route has no static type, so it is dispatched as an action. */
export function createOpenFormAction({
  name,
  params,
}: FormRoute): NavigationAction {
  return CommonActions.navigate(name, params);
}
