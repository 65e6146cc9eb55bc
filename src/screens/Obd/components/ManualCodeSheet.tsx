import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parseTroubleCode } from '../../../../domain/obd/troubleCode';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useZodForm } from '../../../hooks/useZodForm';
import { RecordFormSheet } from '../../Common/RecordFormSheet';

interface ManualCodeSheetProps {
  onAdd(code: string): void;
  onClose(): void;
}

export function ManualCodeSheet({ onAdd, onClose }: ManualCodeSheetProps) {
  const { t } = useTranslation();
  const codeField = z
    .string()
    .transform(parseTroubleCode)
    .pipe(z.string({ error: t('obd.invalidCode') }));
  const form = useZodForm(z.object({ code: codeField }), { code: '' });

  return (
    <RecordFormSheet
      title={t('obd.enterCode')}
      form={form}
      submitLabel={t('obd.addCode')}
      successMessage={t('obd.codeAdded')}
      onSubmit={async ({ code }) => onAdd(code)}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="code"
        kind="code"
        label={t('obd.codeLabel')}
        hint={t('obd.codeHint')}
      />
    </RecordFormSheet>
  );
}
