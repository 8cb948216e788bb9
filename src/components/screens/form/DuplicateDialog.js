import { ProductSummary } from '@/components/product/ProductSummary';
import { useLocationName } from '@/components/product/useLocationName';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';

/**
 * @param {{
 *   match: import('@/utils/product/duplicates').Match, onSave: () => void, onCancel: () => void,
 * }} props
 */
export function DuplicateDialog({ match: { product, isSame }, onSave, onCancel }) {
  const { words } = useLocale();
  const location = useLocationName(product);
  return (
    <Dialog
      title={isSame ? words.form.duplicateTitle : words.form.lookalikeTitle}
      message={isSame ? words.form.duplicate : words.form.lookalike}
      confirm={{ label: words.actions.saveAnyway, onPress: onSave }}
      onCancel={onCancel}
    >
      <Card gap="md">
        <ProductSummary product={product} />
        {location ? <Text preset="label">{words.form.keptIn(location)}</Text> : null}
      </Card>
    </Dialog>
  );
}
