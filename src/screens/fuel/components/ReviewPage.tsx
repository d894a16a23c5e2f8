import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { formatRecordSite } from '../../../components/fuel/formatFigures';
import { RecordSyncNotice } from '../../../components/sync/RecordSyncStatus';
import {
  ActionSheet,
  IconButton,
  Notice,
  StackPage,
  useToast,
} from '../../../components/ui';
import { useRefresh } from '../../../hooks/useRefresh';
import { useSubmitMutation } from '../../../hooks/useSubmitMutation';
import { buildApproval } from '../../../rules/validation';
import type { ValidatedRecord } from '../../../types/fuel';
import { useReview } from '../useReview';
import { DecisionButtons } from './DecisionButtons';
import { RejectSheet } from './RejectSheet';

interface ReviewPageProps {
  record: ValidatedRecord;
  title: 'Fuel fill' | 'Reading';
  isInitiallyRejecting?: boolean;
  children: ReactNode;
}

/** The page of a fill or a reading, with a supervisor's decision. */
export function ReviewPage({
  record,
  title,
  isInitiallyRejecting,
  children,
}: ReviewPageProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const refresh = useRefresh();
  const review = useReview(record);
  const { submit, isSubmitting } = useSubmitMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reject' | null>(
    isInitiallyRejecting ? 'reject' : null,
  );
  const noun = title.toLowerCase();
  const siteLabel = formatRecordSite(record);

  function finishDecision(validation: 'approved' | 'rejected'): void {
    setOpenSheet(null);
    showToast(`${title} ${validation}`);
    if (review.isInQueue) {
      review.openNext();
    }
  }

  async function approveRecord(): Promise<void> {
    const result = await submit(buildApproval(record));
    if (result.isSuccess) {
      finishDecision('approved');
    } else {
      showToast(result.message, 'critical');
    }
  }

  const openRejectSheet = () => setOpenSheet('reject');
  const approveAction = {
    label: 'Approve',
    icon: Check,
    onPress: approveRecord,
  };
  const rejectAction = {
    label: 'Reject',
    icon: X,
    destructive: true,
    onPress: openRejectSheet,
  };
  const nextButton = review.hasNext && (
    <IconButton
      icon={SkipForward}
      accessibilityLabel="Skip to the next entry"
      onPress={review.openNext}
    />
  );
  const menuButton = review.canDecide && (
    <IconButton
      icon={Ellipsis}
      accessibilityLabel="Change decision"
      onPress={() => setOpenSheet('menu')}
    />
  );

  return (
    <>
      <StackPage
        {...refresh}
        title={review.isInQueue ? `Review ${noun}` : title}
        subtitle={
          review.isInQueue
            ? `${review.positionLabel} · ${siteLabel}`
            : siteLabel
        }
        onBack={navigation.goBack}
        trailing={review.isInQueue ? nextButton : menuButton}
        actions={
          review.isInQueue &&
          review.canDecide && (
            <DecisionButtons
              isApproving={isSubmitting}
              onApprove={approveRecord}
              onReject={openRejectSheet}
            />
          )
        }
      >
        <RecordSyncNotice recordId={record.id} />
        {review.isInQueue && !review.canDecide && (
          <Notice
            icon={Users}
            message="You recorded this, so another supervisor must review it."
          />
        )}
        {children}
      </StackPage>
      <ActionSheet
        visible={openSheet === 'menu'}
        title="Change decision"
        onClose={() => setOpenSheet(sheet => (sheet === 'menu' ? null : sheet))}
        actions={[
          ...(record.validation === 'approved' ? [] : [approveAction]),
          ...(record.validation === 'rejected' ? [] : [rejectAction]),
        ]}
      />
      {openSheet === 'reject' && (
        <RejectSheet
          record={record}
          noun={noun}
          onClose={() => setOpenSheet(null)}
          onRejected={() => finishDecision('rejected')}
        />
      )}
    </>
  );
}
