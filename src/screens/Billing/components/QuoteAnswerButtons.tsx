import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  APPROVAL_CHANNELS,
  type ApprovalChannel,
  type Quote,
} from '../../../../domain/billing/quote';
import type { IconName } from '../../../components/content/Icon';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { OptionSheet } from '../../../components/overlays/OptionSheet';
import { useAccount } from '../../../hooks/useAccount';
import type { RunAction } from '../../../hooks/useAction';
import { findRejectedJobEntries } from '../../../services/jobs/rejectedJobEntries';

const CHANNEL_ICONS: Record<ApprovalChannel, IconName> = {
  in_person: 'person-outline',
  phone: 'call-outline',
  message: 'chatbubble-outline',
};

/** The customer's answer. For a customer without an account, the owner records it and how it was given. */
export function QuoteAnswerButtons({ quote, runAction }: { quote: Quote; runAction: RunAction }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const [isChannelSheetOpen, setIsChannelSheetOpen] = useState(false);
  const isRecordedByGarage = quote.customerId === null;

  const submitAnswer = (name: 'approveQuote' | 'declineQuote', channel?: ApprovalChannel) =>
    runAction(async () => {
      await outbox.submitCommand(name, {
        jobId: quote.jobId,
        quoteId: quote.id,
        revision: quote.revision,
        channel,
      });
      // This answer supersedes any that was rejected for naming an older revision.
      for (const entry of findRejectedJobEntries(outbox.queue.getEntries(), quote.jobId)) {
        if (entry.input.quoteId === quote.id && Number(entry.input.revision) < quote.revision) {
          await outbox.discardEntry(entry.id);
        }
      }
    });

  function getDeclineMessage(): string {
    if (quote.supplementNumber > 0) {
      return t('billing.declineExtraMessage');
    }
    return t(isRecordedByGarage ? 'billing.recordDeclineMessage' : 'billing.declineMessage');
  }

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      title: t('billing.declineTitle'),
      message: getDeclineMessage(),
      confirmLabel: t('changes.declineQuote'),
    });
    if (isConfirmed) {
      await submitAnswer('declineQuote');
    }
  }

  const approveAction = isRecordedByGarage
    ? { label: t('billing.recordApproval'), onPress: () => setIsChannelSheetOpen(true) }
    : {
        label: t('billing.approveAmount', { amount: quote.total }),
        onPress: () => submitAnswer('approveQuote'),
      };

  return (
    <>
      <ButtonPair
        secondary={{ label: t('billing.decline'), onPress: confirmDecline }}
        primary={approveAction}
      />
      {isChannelSheetOpen && (
        <OptionSheet
          title={t('billing.channelQuestion', { amount: quote.total })}
          options={APPROVAL_CHANNELS.map(value => ({
            value,
            label: t(`billing.channels.${value}`),
            icon: CHANNEL_ICONS[value],
          }))}
          value={null}
          onChange={channel => submitAnswer('approveQuote', channel)}
          onClose={() => setIsChannelSheetOpen(false)}
        />
      )}
    </>
  );
}
