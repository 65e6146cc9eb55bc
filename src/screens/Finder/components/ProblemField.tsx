import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Column';
import { ScrollRow } from '../../../components/layout/ScrollRow';
import { toggleItem } from '../../../utils/toggleItem';

const COMMON_PROBLEMS = ['brakes', 'tyres', 'service', 'noStart', 'warningLight', 'noise'] as const;
const SEPARATOR = ', ';

interface ProblemFieldProps {
  value: string;
  hint?: string;
  errorMessage?: string;
  onChange(text: string): void;
}

/** The description of a vehicle's problem. Each chip adds or removes a common phrase. */
export function ProblemField({ value, onChange, ...frameProps }: ProblemFieldProps) {
  const { t } = useTranslation();
  const phrases = value.trim().split(SEPARATOR).filter(Boolean);

  return (
    <Column gap="xs">
      <TextField
        {...frameProps}
        kind="note"
        label={t('finder.problem')}
        placeholder={t('finder.problemPlaceholder')}
        value={value}
        onChangeText={onChange}
      />
      <ScrollRow>
        {COMMON_PROBLEMS.map(problem => {
          const phrase: string = t(`finder.commonProblems.${problem}`);
          const isSelected = phrases.includes(phrase);
          return (
            <Chip
              key={problem}
              icon={isSelected ? 'checkmark' : 'add'}
              label={phrase}
              isSelected={isSelected}
              onPress={() => onChange(toggleItem(phrases, phrase).join(SEPARATOR))}
            />
          );
        })}
      </ScrollRow>
    </Column>
  );
}
