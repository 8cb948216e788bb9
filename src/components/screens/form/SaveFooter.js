import { DockedToast } from '@/components/navigation/Toasts';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { Choices } from './Choices';

/**
 * Save, and above it what stands in its way.
 * @param {{
 *   form: import('./useProductForm').Form, failure: import('@/utils/result').Message | null,
 *   onSave: () => void,
 * }} props
 */
export function SaveFooter({ form, failure, onSave }) {
  const { words, format } = useLocale();
  const { question, invalid, wasSubmitted } = form;
  let problem = failure && format.message(failure);
  if (question) problem = words.form.whichDay(words.fields[question], form.causeOf(question) ?? '');
  else if (wasSubmitted && invalid.length > 0)
    problem = words.form.check(invalid.map((field) => words.fields[field]));
  return (
    <>
      <DockedToast />
      {problem ? (
        <Text role="alert" preset="small" color="red" align="center">
          {problem}
        </Text>
      ) : null}
      {/* Beside Save, neither the footer nor the keyboard can cover the choices. */}
      {question && <Choices form={form} field={question} />}
      <Button
        label={form.photos.busyField ? words.photos.preparing : words.actions.save}
        onPress={onSave}
      />
    </>
  );
}
