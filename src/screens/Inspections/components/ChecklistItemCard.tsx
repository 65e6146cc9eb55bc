import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isChecklistKey } from '../../../../domain/inspections/checklists';
import { INSPECTION_RESULTS } from '../../../../domain/inspections/inspection';
import { LIMITS } from '../../../../domain/limits';
import { AppText } from '../../../components/content/AppText';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { INSPECTION_RESULT_TONES } from '../../../constants/statusTones';
import { sizes, spacing } from '../../../constants/theme';
import { getInspectionItemLabel } from '../../../services/jobs/documents/getInspectionItemLabel';
import type { DraftInspectionItem } from '../../../services/jobs/inspectionDrafts';
import { PhotoField } from '../../Common/photos/PhotoField';
import { INSPECTION_RESULT_ICONS } from '../resultIcons';

interface ChecklistItemCardProps {
  item: DraftInspectionItem;
  onChange(itemId: string, changes: Partial<DraftInspectionItem>): void;
  onRemove(item: DraftInspectionItem): void;
}

/** The note and photos appear once the item has a result, so an unchecked item holds nothing to lose. */
export function ChecklistItemCard({ item, onChange, onRemove }: ChecklistItemCardProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(item.note !== '' || item.photoIds.length > 0);
  const hasDetails = isExpanded || item.result === 'attention' || item.result === 'fail';

  function changeDetails(changes: Partial<DraftInspectionItem>) {
    setIsExpanded(true);
    onChange(item.id, changes);
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <Column flex={1}>
          <AppText variant="subheading" role="heading">
            {getInspectionItemLabel(t, item)}
          </AppText>
        </Column>
        {item.result === 'ok' && !hasDetails && (
          <Button
            variant="link"
            icon="add"
            label={t('inspections.note')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {!isChecklistKey(item.id) && (
          <Button variant="link" label={t('common.remove')} onPress={() => onRemove(item)} />
        )}
      </View>
      <SegmentedControl
        options={INSPECTION_RESULTS.map(value => ({
          value,
          label: t(`inspections.results.${value}`),
          icon: INSPECTION_RESULT_ICONS[value],
          tone: INSPECTION_RESULT_TONES[value],
        }))}
        value={item.result}
        onChange={result => onChange(item.id, { result })}
      />
      {hasDetails && (
        <>
          <TextField
            multiline
            label={t('inspections.note')}
            placeholder={t('inspections.notePlaceholder')}
            value={item.note}
            errorMessage={
              item.note.length > LIMITS.noteLength
                ? t('common.validation.tooLong', { maximum: LIMITS.noteLength })
                : undefined
            }
            onChangeText={note => changeDetails({ note })}
          />
          <PhotoField photoIds={item.photoIds} onChange={photoIds => changeDetails({ photoIds })} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as its buttons, and the negative margin restores the visual spacing.
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});
