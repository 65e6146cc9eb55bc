import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useToast } from '../components/overlays/ToastProvider';
import { useAction } from './useAction';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface FormSubmissionOptions<Output> {
  saveValues(values: Output): Promise<unknown>;
  successMessage?: string;
  /** Default: go back. */
  exitScreen?(): void;
}

/** Submits a form that fills its screen: validates, saves, and leaves. Unsaved input guards the exit. */
export function useFormSubmission<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  { saveValues, successMessage, exitScreen }: FormSubmissionOptions<Output>,
) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { runAction, clearError, errorMessage } = useAction();
  const allowExit = useUnsavedChangesGuard(form.formState.isDirty);

  // An edit may resolve the error of the last save.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: clearError }),
    [form, clearError],
  );

  const runAndExit = (action: () => Promise<unknown>) =>
    runAction(async () => {
      await action();
      allowExit();
      (exitScreen ?? navigation.goBack)();
    });

  const createSubmitHandler = (save: typeof saveValues, message?: string) =>
    form.handleSubmit(values =>
      runAndExit(async () => {
        await save(values);
        if (message) {
          showToast(message);
        }
      }),
    );

  return {
    submitForm: createSubmitHandler(saveValues, successMessage),
    createSubmitHandler,
    runAndExit,
    errorMessage,
  };
}
