import { useWatch, type Control } from 'react-hook-form';
import { Column, ProgressBar, Text } from '../../../components/ui';
import {
  countProgress,
  type AuditScope,
  type RunInput,
  type RunOutput,
} from '../runForm';

interface RunProgressProps {
  control: Control<RunInput, unknown, RunOutput>;
  auditScope: AuditScope | null;
}

function useProgress({ control, auditScope }: RunProgressProps) {
  // `useWatch` types the values as partial, but the form has a default for every field.
  return countProgress(useWatch({ control }) as RunInput, auditScope);
}

export function RunProgressBar(props: RunProgressProps) {
  const { answeredCount, totalCount } = useProgress(props);
  return (
    <ProgressBar
      fraction={answeredCount / totalCount}
      accessibilityLabel="Checklist progress"
    />
  );
}

export function RunProgressSummary({
  isSaved,
  ...props
}: RunProgressProps & { isSaved: boolean }) {
  const { answeredCount, totalCount } = useProgress(props);
  return (
    <Column gap="xxs">
      <Text>{`${answeredCount} of ${totalCount} answered`}</Text>
      {isSaved && <Text variant="label">Saved on this phone</Text>}
    </Column>
  );
}
