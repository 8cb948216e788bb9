import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DockedToast } from '@/components/navigation/Toasts';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormPage } from '@/components/ui/FormPage';
import { Text } from '@/components/ui/Text';
import { newProductId } from '@/services/actions/products';
import { holdRestart } from '@/services/actions/travel';
import { DETAIL_FIELDS } from '@/utils/form/draft';
import { strings } from '@/utils/locale/en';
import { DateChoices } from './DateChoices';
import { DetailFields } from './DetailFields';
import { DuplicateDialog } from './DuplicateDialog';
import { LookupBanner } from './LookupBanner';
import { QuickFields } from './QuickFields';
import { useLeaveGuard } from './useLeaveGuard';
import { useProductForm } from './useProductForm';
import { useSave } from './useSave';

/** In the order of the form. */
const FIELDS =
  /** @type {(keyof typeof strings.fields & keyof import('@/utils/form/draft').Draft)[]} */ (
    Object.keys(strings.fields)
  );

/**
 * @param {{
 *   saved: import('@/utils/records/schema').Product | undefined, scanned: string | undefined,
 *   onSaved: (id: string) => void,
 * }} props
 */
export function ProductForm({ saved, scanned, onSaved }) {
  const [id] = useState(() => saved?.id ?? newProductId());
  const form = useProductForm({ id, saved, scanned });
  const guard = useLeaveGuard(form.hasUnsavedText);
  const saving = useSave(() => {
    guard.release();
    onSaved(id);
  });
  const [showsDetails, setShowsDetails] = useState(() =>
    DETAIL_FIELDS.some((field) => form.draft[field]),
  );
  const scroll = useRef(/** @type {import('react-native').ScrollView | null} */ (null));

  useEffect(() => holdRestart(), []);

  const { fields, errors } = form.reading;
  const invalid = FIELDS.filter((field) => errors[field]);

  function save() {
    form.showErrors();
    if (fields) {
      Keyboard.dismiss();
      return saving.submit({
        id,
        saved,
        fields,
        newLocation: form.draft.newLocation,
        hasChosenState: form.hasChosenState,
      });
    }
    if (DETAIL_FIELDS.some((field) => errors[field])) setShowsDetails(true);
    // Focusing a field brings it into view. The category has no input, and is at the top.
    if (invalid[0] === 'category') scroll.current?.scrollTo({ y: 0 });
    // A frame later, the footer has grown by its message and cannot come to cover the field.
    else requestAnimationFrame(() => form.focus(invalid[0] ?? ''));
  }

  const { question } = form;
  function problem() {
    if (question) {
      return strings.form.whichDay(strings.fields[question], errors[question] ?? '');
    }
    return form.wasSubmitted && invalid.length > 0
      ? strings.form.check(invalid.map((field) => strings.fields[field]).join(', '))
      : saving.failure;
  }
  const footer = (
    <>
      <DockedToast />
      {problem() ? (
        <Text role="alert" preset="small" color="red" align="center">
          {problem()}
        </Text>
      ) : null}
      {/* Beside Save, neither the footer nor the keyboard can cover the choices. */}
      {question && <DateChoices form={form} field={question} />}
      <Button label={strings.actions.save} onPress={save} />
    </>
  );

  // The answer shows where she is looking: at the top after a scan, by the field after typing.
  const banner = form.lookup.status && (
    <LookupBanner status={form.lookup.status} ownId={id} onRetry={form.lookup.retry} />
  );
  const isScanned = form.draft.barcode === scanned;

  return (
    <>
      <FormPage footer={footer} scrollRef={scroll}>
        {isScanned && banner}
        <QuickFields form={form} isEditing={Boolean(saved)} />
        <DetailFields
          form={form}
          isOpen={showsDetails}
          onToggle={() => setShowsDetails(!showsDetails)}
          belowBarcode={!isScanned && banner}
        />
      </FormPage>
      {saving.duplicate && (
        <DuplicateDialog
          match={saving.duplicate}
          onSave={saving.saveAnyway}
          onCancel={saving.cancel}
        />
      )}
      {guard.isAsking && (
        <Dialog
          title={strings.form.leaveTitle}
          message={strings.form.leave}
          confirm={{ label: strings.form.leaveAction, isDestructive: true, onPress: guard.leave }}
          cancelLabel={strings.form.keepEditing}
          onCancel={guard.stay}
        />
      )}
    </>
  );
}
