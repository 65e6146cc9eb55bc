import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  INSPECTION_CATEGORIES,
  type InspectionCategory,
} from '../../../../domain/inspections/checklists';
import type { InspectionItem } from '../../../../domain/inspections/inspection';
import type { Job } from '../../../../domain/jobs/job';
import { LIMITS } from '../../../../domain/limits';
import { Button } from '../../../components/controls/Button';
import { ButtonPair } from '../../../components/controls/ButtonPair';
import { ChipRow } from '../../../components/controls/ChipRow';
import type { Option } from '../../../components/controls/Option';
import { useConfirmation } from '../../../components/overlays/ConfirmProvider';
import { Screen } from '../../../components/screen/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { useNewId } from '../../../hooks/useNewId';
import type { RouteProps } from '../../../navigation/routes';
import {
  removeInspectionDraft,
  type DraftInspectionItem,
} from '../../../services/jobs/inspectionDrafts';
import { createId } from '../../../utils/createId';
import { joinDetails } from '../../../utils/joinDetails';
import { createDraftItem, useInspectionDraft } from '../hooks/useInspectionDraft';
import { ChecklistItemCard } from './ChecklistItemCard';
import { OwnItemSheet } from './OwnItemSheet';

function isChecked(item: DraftInspectionItem): item is InspectionItem {
  return item.result !== null;
}

export function InspectionEditor({
  job,
  initialItems,
}: {
  job: Job;
  initialItems: DraftInspectionItem[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteProps<'InspectionEditor'>['navigation']>();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const { runAction, errorMessage } = useAction();
  const inspectionId = useNewId();
  const { items, setItems, updateItem } = useInspectionDraft(job, initialItems, runAction);
  const [category, setCategory] = useState<InspectionCategory>('brakes');
  const [isAddingItem, setIsAddingItem] = useState(false);
  // Changing the Screen's key scrolls it to the top.
  const [screenKey, setScreenKey] = useState(0);
  const checkedItems = items.filter(isChecked);
  const nextCategory = INSPECTION_CATEGORIES[INSPECTION_CATEGORIES.indexOf(category) + 1];

  function advanceToCategory(targetCategory: InspectionCategory) {
    setCategory(targetCategory);
    setScreenKey(screenKey + 1);
  }

  async function confirmRemoval(removedItem: DraftInspectionItem) {
    const isConfirmed = await requestConfirmation({
      title: t('inspections.removeTitle', { label: removedItem.label }),
      message: t('inspections.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      setItems(items.filter(item => item.id !== removedItem.id));
    }
  }

  async function confirmSignature() {
    const uncheckedCount = items.length - checkedItems.length;
    const isConfirmed = await requestConfirmation({
      title: t('inspections.signTitle'),
      message:
        uncheckedCount > 0
          ? t('inspections.signPartialMessage', { uncheckedCount })
          : t('inspections.signMessage'),
      confirmLabel: t('changes.signInspection'),
      confirmVariant: 'primary',
    });
    if (isConfirmed) {
      await account.outbox.submitCommand('signInspection', {
        jobId: job.id,
        inspectionId,
        items: checkedItems,
      });
      await removeInspectionDraft(account, job);
      navigation.replace('InspectionReport', { jobId: job.id });
    }
  }

  const categoryOptions = INSPECTION_CATEGORIES.map((value): Option<InspectionCategory> => ({
    value,
    label: t(`inspections.categories.${value}`),
    icon: items.filter(item => item.category === value).every(isChecked) ? 'checkmark' : undefined,
  }));

  const passRemainingAction = {
    label: t('inspections.restAreOk'),
    onPress: () => setItems(items.map(item => ({ ...item, result: item.result ?? 'ok' }))),
  };
  const signAction = {
    label: t('inspections.signAndSend'),
    isDisabled: checkedItems.length === 0,
    onPress: () => runAction(confirmSignature),
  };

  return (
    <Screen
      key={screenKey}
      title={t('inspections.title')}
      subtitle={joinDetails(
        job.plate,
        t('inspections.progress', { value: checkedItems.length, total: items.length }),
      )}
      errorMessage={errorMessage}
      footer={
        checkedItems.length === items.length ? (
          <Button {...signAction} />
        ) : (
          <ButtonPair secondary={passRemainingAction} primary={signAction} />
        )
      }
    >
      <ChipRow<InspectionCategory>
        options={categoryOptions}
        value={category}
        onChange={setCategory}
      />
      {items
        .filter(item => item.category === category)
        .map(item => (
          <ChecklistItemCard
            key={item.id}
            item={item}
            onChange={updateItem}
            onRemove={confirmRemoval}
          />
        ))}
      {items.length < LIMITS.inspectionItemCount && (
        <Button
          variant="link"
          icon="add"
          label={t('inspections.addOwnItem')}
          onPress={() => setIsAddingItem(true)}
        />
      )}
      {nextCategory && (
        <Button
          variant="secondary"
          icon="arrow-forward"
          label={t('inspections.nextCategory', {
            name: t(`inspections.categories.${nextCategory}`),
          })}
          onPress={() => advanceToCategory(nextCategory)}
        />
      )}
      {isAddingItem && (
        <OwnItemSheet
          onAdd={label =>
            setItems([...items, createDraftItem({ id: createId(), category, label })])
          }
          onClose={() => setIsAddingItem(false)}
        />
      )}
    </Screen>
  );
}
