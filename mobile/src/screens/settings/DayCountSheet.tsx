import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextField } from '../../components/TextField';
import { type DayCountLimits, validateDayCount } from '../../domain/settingsValidation';
import { formatCount } from '../../domain/text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useShowToast } from '../../hooks/useToast';

interface DayCountSheetProps {
  /** Names the setting, such as "Warning margin". */
  title: string;
  label: string;
  hint: string;
  dayCount: number;
  defaultDayCount: number;
  limits: DayCountLimits;
  onSave(dayCount: number): Promise<void>;
  onClose(): void;
}

/** Edits a setting that is a number of days. */
export function DayCountSheet({
  title,
  label,
  hint,
  dayCount,
  defaultDayCount,
  limits,
  onSave,
  onClose,
}: DayCountSheetProps): ReactElement {
  const showToast = useShowToast();
  const form = useForm({ defaultValues: { dayCountText: String(dayCount) } });
  const submitForm = useFormSubmit(form, ({ dayCountText }) => saveDayCount(Number(dayCountText)));

  async function saveDayCount(newDayCount: number): Promise<void> {
    await onSave(newDayCount);
    onClose();
    showToast({ message: `${title} set to ${formatCount(newDayCount, 'day')}` });
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton label="Save" formState={form.formState} onPress={submitForm} />}>
      <FormTextField
        control={form.control}
        name="dayCountText"
        rules={{ validate: text => validateDayCount(text, limits) }}
        label={label}
        hint={hint}
        suffix={`${limits.minimum} to ${limits.maximum}`}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {dayCount !== defaultDayCount && (
        <Button
          label={`Reset to ${formatCount(defaultDayCount, 'day')}`}
          variant="link"
          size="small"
          onPress={() => saveDayCount(defaultDayCount)}
        />
      )}
    </BottomSheet>
  );
}
