import { ProductSummary } from '@/components/product/ProductSummary';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/layout';
import { useLocale } from '@/components/ui/useLocale';

/**
 * @param {{
 *   match: import('@/utils/matching/duplicates').Match, onSave: () => void, onCancel: () => void,
 * }} props
 */
export function DuplicateDialog({ match: { product, isSame }, onSave, onCancel }) {
  const { words } = useLocale();
  return (
    <Dialog
      title={isSame ? words.form.duplicateTitle : words.form.lookalikeTitle}
      message={isSame ? words.form.duplicate : words.form.lookalike}
      confirm={{ label: words.actions.saveAnyway, onPress: onSave }}
      onCancel={onCancel}
    >
      <Card gap="md">
        <ProductSummary product={product} />
      </Card>
    </Dialog>
  );
}
