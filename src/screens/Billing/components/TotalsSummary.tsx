import { AmountRow } from '../../../components/content/AmountRow';
import { Column } from '../../../components/layout/Column';
import { getTotalRows, type TotalsTerms } from '../../../services/jobs/documents/billText';
import { useDocumentLocale } from '../hooks/useDocumentLocale';

export function TotalsSummary(terms: TotalsTerms) {
  const locale = useDocumentLocale();
  return (
    <Column gap="xs">
      {getTotalRows(locale, terms).map(({ label, value, isEmphasized }) => (
        <AmountRow key={label} label={label} value={value} isTotal={isEmphasized} />
      ))}
    </Column>
  );
}
