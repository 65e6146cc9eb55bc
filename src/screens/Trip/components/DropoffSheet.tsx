import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { deliveryCodeSchema } from '../../../../domain/delivery/deliveryCode';
import type { PlannedStop } from '../../../../domain/delivery/planRoute';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/overlays/Sheet';
import { useToast } from '../../../components/overlays/ToastProvider';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useZodForm } from '../../../hooks/useZodForm';
import { OnlineButton } from '../../Common/OnlineButton';
import { PhotoField } from '../../Common/photos/PhotoField';

const formSchema = z.object({
  code: z
    .string()
    .transform(text => text.replace(/[\s-]/g, ''))
    .pipe(deliveryCodeSchema),
});

/** Takes the proof of delivery: the buyer's code, or a photo. */
export function DropoffSheet({ stop, onClose }: { stop: PlannedStop; onClose(): void }) {
  const { id: tripId, fee } = stop.trip;
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const { runAction, errorMessage, clearError } = useAction();
  const [proof, setProof] = useState<'code' | 'photo'>(useIsOnline() ? 'code' : 'photo');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const form = useZodForm(formSchema, { code: '' });
  const [photoId] = photoIds;

  const submitProof = (sendProof: () => Promise<unknown>) =>
    runAction(async () => {
      await sendProof();
      showToast(t('delivery.deliveredToast', { amount: fee }));
      onClose();
    });
  const submitCode = form.handleSubmit(({ code }) =>
    submitProof(() => account.callFunction('confirmDeliveryCode', { tripId, code })),
  );
  const submitPhoto = () =>
    photoId &&
    submitProof(() => account.outbox.submitCommand('confirmDropoff', { tripId, photoId }));

  return (
    <Sheet
      title={t('delivery.proofTitle')}
      errorMessage={errorMessage}
      hasUnsavedChanges={Boolean(photoId)}
      onClose={onClose}
      footer={
        proof === 'code' ? (
          <OnlineButton label={t('delivery.completeDelivery')} onPress={submitCode} />
        ) : (
          <Button
            label={t('delivery.completeDelivery')}
            isDisabled={!photoId}
            onPress={submitPhoto}
          />
        )
      }
    >
      <SegmentedControl
        options={(['code', 'photo'] as const).map(value => ({
          value,
          label: t(`delivery.proofs.${value}`),
        }))}
        value={proof}
        onChange={value => {
          clearError();
          setProof(value);
        }}
      />
      {proof === 'code' ? (
        <FormTextField
          form={form}
          name="code"
          kind="integer"
          label={t('delivery.code')}
          hint={t('delivery.codeHint', { name: stop.label })}
        />
      ) : (
        <Row>
          <PhotoField photoIds={photoIds} maxCount={1} onChange={setPhotoIds} />
          <Column flex={1}>
            <AppText color="muted">{t('delivery.photoHint', { name: stop.label })}</AppText>
          </Column>
        </Row>
      )}
    </Sheet>
  );
}
