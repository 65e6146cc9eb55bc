import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/layout/ListRow';
import { useAccount } from '../../../hooks/useAccount';
import { AccessCodeSheet } from '../../Business/components/AccessCodeSheet';

export function ClaimCodeRow({
  garageVehicleId,
  businessName,
}: {
  garageVehicleId: string;
  businessName: string;
}) {
  const { t } = useTranslation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="key-outline"
        title={t('customers.invite')}
        subtitle={t('customers.inviteHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AccessCodeSheet
          title={t('customers.invite')}
          instructions={t('customers.inviteInstructions')}
          issueCode={() => account.callFunction('createClaimCode', { garageVehicleId })}
          getShareText={code => t('customers.inviteMessage', { businessName, code })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
