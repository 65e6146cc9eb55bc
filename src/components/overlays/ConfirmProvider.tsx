import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Default: danger. */
  confirmVariant?: 'primary' | 'danger';
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(async () => false);

/** Returns the function that asks before an irreversible action. Do not call it from an open Sheet. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [request, setRequest] = useState<
    (Confirmation & { resolve(isConfirmed: boolean): void }) | null
  >(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setRequest({ ...confirmation, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => resolveRequest(false)}
          footer={
            <>
              <Button
                variant={request.confirmVariant ?? 'danger'}
                label={request.confirmLabel}
                onPress={() => resolveRequest(true)}
              />
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t('common.notNow')}
                onPress={() => resolveRequest(false)}
              />
            </>
          }
        >
          <AppText color="muted">{request.message}</AppText>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
