import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ButtonPair } from '../../components/controls/ButtonPair';
import { Banner } from '../../components/feedback/Banner';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAction } from '../../hooks/useAction';

interface RecordFormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  successMessage: string;
  /** Adds a Delete button. message names the consequence. */
  deletion?: { message: string; onDelete(): Promise<void> };
  onSubmit(values: Output): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which closes once its record is saved or deleted. */
export function RecordFormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  successMessage,
  deletion,
  onSubmit,
  onClose,
  children,
}: RecordFormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, errorMessage } = useAction();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const runAndClose = (action: () => Promise<void>, toastMessage: string) =>
    runAction(async () => {
      await action();
      showToast(toastMessage);
      onClose();
    });
  const submitAction = {
    label: submitLabel,
    onPress: form.handleSubmit(values => runAndClose(() => onSubmit(values), successMessage)),
  };

  function renderFooter() {
    if (!deletion) {
      return <Button {...submitAction} />;
    }
    if (!isConfirmingDeletion) {
      return (
        <ButtonPair
          secondary={{ label: t('common.delete'), onPress: () => setIsConfirmingDeletion(true) }}
          primary={submitAction}
        />
      );
    }
    // iOS presents one modal at a time, so the question replaces the footer.
    return (
      <>
        <Banner tone="warning" icon="warning-outline" message={deletion.message} />
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => runAndClose(deletion.onDelete, t('vehicles.entryDeleted'))}
        />
        <Button
          variant="secondary"
          label={t('common.notNow')}
          onPress={() => setIsConfirmingDeletion(false)}
        />
      </>
    );
  }

  return (
    <Sheet
      title={title}
      errorMessage={errorMessage}
      hasUnsavedChanges={form.formState.isDirty}
      footer={renderFooter()}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
