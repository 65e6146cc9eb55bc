import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ShareDocumentSheet, type ShareDocumentProps } from './ShareDocumentSheet';

/** A button that shares one of the documents as a PDF. */
export function ShareDocumentButton({
  placement = 'header',
  ...props
}: ShareDocumentProps & { placement?: 'header' | 'content' }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (props.documents.length === 0) {
    return null;
  }
  return (
    <>
      {placement === 'header' ? (
        <IconButton
          icon="share-social-outline"
          accessibilityLabel={t('billing.sharePdf')}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="share-social-outline"
          label={t('billing.sharePdf')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <ShareDocumentSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
