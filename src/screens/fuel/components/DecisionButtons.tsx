import { useEffect, useState } from 'react';
import { Button, ButtonRow } from '../../../components/ui';

// A decision opens the next entry under the same finger: a double tap must not decide it unseen.
const ENABLE_DELAY_MS = 400;

interface DecisionButtonsProps {
  isApproving: boolean;
  onApprove(): void;
  onReject(): void;
}

export function DecisionButtons({
  isApproving,
  onApprove,
  onReject,
}: DecisionButtonsProps) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ButtonRow>
      <Button
        variant="destructive"
        label="Reject"
        disabled={!isEnabled || isApproving}
        onPress={onReject}
      />
      <Button
        label="Approve"
        disabled={!isEnabled}
        loading={isApproving}
        onPress={onApprove}
      />
    </ButtonRow>
  );
}
