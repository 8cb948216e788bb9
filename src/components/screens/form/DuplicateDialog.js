import { ProductSummary } from '@/components/product/ProductSummary';
import { useLocationName } from '@/components/product/useLocationName';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { strings } from '@/utils/locale/en';

/**
 * @param {{
 *   match: import('@/utils/product/duplicates').Match, onSave: () => void, onCancel: () => void,
 * }} props
 */
export function DuplicateDialog({ match: { product, isSame }, onSave, onCancel }) {
  const location = useLocationName(product);
  return (
    <Dialog
      title={isSame ? strings.form.duplicateTitle : strings.form.lookalikeTitle}
      message={isSame ? strings.form.duplicate : strings.form.lookalike}
      confirm={{ label: strings.actions.saveAnyway, onPress: onSave }}
      onCancel={onCancel}
    >
      <Card gap="md">
        <ProductSummary product={product} />
        {location ? <Text preset="label">{strings.form.keptIn(location)}</Text> : null}
      </Card>
    </Dialog>
  );
}
