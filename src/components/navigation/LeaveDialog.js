import { Dialog } from '@/components/ui/Dialog';
import { useLocale } from '@/components/ui/useLocale';

/** @param {{ guard: ReturnType<typeof import('./useLeaveGuard').useLeaveGuard> }} props */
export function LeaveDialog({ guard }) {
  const { form } = useLocale().words;
  return (
    guard.isAsking && (
      <Dialog
        title={form.leaveTitle}
        message={form.leave}
        confirm={{ label: form.leaveAction, isDestructive: true, onPress: guard.leave }}
        cancelLabel={form.keepEditing}
        onCancel={guard.stay}
      />
    )
  );
}
