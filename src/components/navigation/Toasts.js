import { useFocusEffect } from '@react-navigation/native';

import { Toast, ToastBubble } from '@/components/ui/Toast';
import { dismissToast, dockUndo, useToast } from '@/services/state/toasts';

export function FloatingToast() {
  const toast = useToast(({ toast, docks }) => (toast?.onUndo && docks > 0 ? null : toast));
  return toast && <Toast key={toast.id} {...toast} onDismiss={dismissToast} />;
}

/** Gives Undo a place in a form's footer. Afloat, it would cover a field. */
export function DockedToast() {
  const toast = useToast((state) => state.toast);
  useFocusEffect(dockUndo);
  return toast?.onUndo && <ToastBubble {...toast} onDismiss={dismissToast} />;
}
