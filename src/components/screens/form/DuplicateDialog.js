import { strings } from '../../../utils/strings';
import { ProductSummary } from '../../product/ProductSummary';
import { useLocationName } from '../../product/useLocationName';
import { Dialog } from '../../ui/Dialog';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/Text';

/**
 * @param {{
 *   match: import('../../../utils/duplicates').Match, onSave: () => void, onCancel: () => void,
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
