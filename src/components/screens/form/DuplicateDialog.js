import { strings } from '../../../utils/strings';
import { ProductSummary } from '../../product/ProductSummary';
import { useLocationName } from '../../product/useLocationName';
import { Dialog } from '../../ui/Dialog';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';

/**
 * @param {{
 *   product: import('../../../utils/schema').Product, onSave: () => void, onCancel: () => void,
 * }} props
 */
export function DuplicateDialog({ product, onSave, onCancel }) {
  const location = useLocationName(product);
  return (
    <Dialog
      title={strings.form.duplicateTitle}
      message={strings.form.duplicate}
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
