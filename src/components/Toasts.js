import { useFocusEffect } from '@react-navigation/native';

import { dismissToast, dockActions, useToast } from '../services/toasts';
import { Toast, ToastBubble } from './ui/Toast';

export function FloatingToast() {
  const toast = useToast(({ toast, docks }) => (toast?.action && docks > 0 ? null : toast));
  return toast && <Toast key={toast.id} {...toast} onDismiss={dismissToast} />;
}

/** Gives a toast with an action a place in a form's footer. Afloat, it would cover a field. */
export function DockedToast() {
  const toast = useToast((state) => state.toast);
  useFocusEffect(dockActions);
  return toast?.action && <ToastBubble {...toast} onDismiss={dismissToast} />;
}
