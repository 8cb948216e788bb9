import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLocale } from '@/components/ui/useLocale';
import { deleteAllData } from '@/services/actions/allData';
import { mayHaveCloudCopy } from '@/services/actions/sync';
import { useStore } from '@/services/state/store';

/** @param {{ onClose: () => void }} props */
export function DeleteAllDialog({ onClose }) {
  const { words } = useLocale();
  const count = useStore((state) => state.products.length);
  const [asksAboutCopy, setAsksAboutCopy] = useState(false);

  /** @param {boolean} deletesCopy */
  function finish(deletesCopy) {
    onClose();
    deleteAllData({ deletesCopy });
  }

  if (asksAboutCopy) {
    return (
      <Dialog
        title={words.settings.deleteCopyTitle}
        message={words.settings.deleteCopy}
        confirm={{
          label: words.settings.deleteCopyAction,
          isDestructive: true,
          onPress: () => finish(true),
        }}
        onCancel={onClose}
      >
        <Button
          preset="secondary"
          label={words.settings.keepCopyAction}
          onPress={() => finish(false)}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={words.settings.deleteAllTitle}
      message={words.settings.deleteAll(count)}
      confirm={{
        label: words.settings.deleteAllAction,
        isDestructive: true,
        onPress: () => (mayHaveCloudCopy() ? setAsksAboutCopy(true) : finish(false)),
      }}
      onCancel={onClose}
    />
  );
}
