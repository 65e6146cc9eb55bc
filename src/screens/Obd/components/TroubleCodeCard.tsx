import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../../domain/account/profile';
import type { CodeStatus, ScannedCode } from '../../../../domain/obd/scan';
import { AppText } from '../../../components/content/AppText';
import { Pill } from '../../../components/content/Pill';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { Tone } from '../../../constants/theme';
import { describeTroubleCode } from '../describeTroubleCode';
import { CodeAdviceRow } from './CodeAdviceRow';

const CODE_STATUS_TONES: Record<CodeStatus, Tone> = {
  stored: 'danger',
  pending: 'warning',
  permanent: 'violet',
  manual: 'neutral',
};

interface TroubleCodeCardProps {
  scannedCode: ScannedCode;
  children: ReactNode;
}

export function TroubleCodeCard({
  scannedCode: { code, statuses },
  children,
}: TroubleCodeCardProps) {
  const { t, i18n } = useTranslation();
  const { description, detail, advice } = describeTroubleCode(t, i18n.language as Language, code);

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <AppText variant="heading">{code}</AppText>
        <Row gap="xs" canWrap>
          {statuses.map(status => (
            <Pill
              key={status}
              tone={CODE_STATUS_TONES[status]}
              label={t(`obd.statuses.${status}`)}
            />
          ))}
        </Row>
      </Row>
      <Column>
        <AppText variant="bodyStrong">{description}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </Column>
      <CodeAdviceRow advice={advice} />
      {statuses.every(status => status === 'permanent') && (
        <AppText variant="caption" color="muted">
          {t('obd.permanentHint')}
        </AppText>
      )}
      {children}
    </Card>
  );
}
