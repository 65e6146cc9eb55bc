import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { accessCodeTextSchema } from '../../../../domain/business/accessCode';
import { AppText } from '../../../components/content/AppText';
import type { IconName } from '../../../components/content/Icon';
import { IconCircle } from '../../../components/content/IconCircle';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Screen } from '../../../components/screen/Screen';
import { useAction } from '../../../hooks/useAction';
import { useZodForm } from '../../../hooks/useZodForm';
import { OnlineButton } from '../../Common/OnlineButton';

const formSchema = z.object({ code: accessCodeTextSchema });

interface AccessCodeFormProps {
  title: string;
  icon: IconName;
  instructions: string;
  submitLabel: string;
  onSubmit(code: string): Promise<void>;
}

/** The screen on which a single-use code is entered. */
export function AccessCodeForm({
  title,
  icon,
  instructions,
  submitLabel,
  onSubmit,
}: AccessCodeFormProps) {
  const { t } = useTranslation();
  const { runAction, errorMessage } = useAction();
  const form = useZodForm(formSchema, { code: '' });
  const submitForm = form.handleSubmit(({ code }) => runAction(() => onSubmit(code)));

  return (
    <Screen
      title={title}
      errorMessage={errorMessage}
      footer={<OnlineButton label={submitLabel} onPress={submitForm} />}
    >
      <Card>
        <Column gap="md" align="center">
          <IconCircle icon={icon} tone="gradient" size="large" />
          <AppText align="center">{instructions}</AppText>
        </Column>
      </Card>
      <FormTextField
        form={form}
        name="code"
        kind="code"
        autoFocus
        label={t('business.codes.label')}
        placeholder={t('business.codes.placeholder')}
        errorMessage={form.formState.errors.code && t('business.codes.invalidFormat')}
      />
    </Screen>
  );
}
