import Check from 'lucide-react-native/icons/check';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Play from 'lucide-react-native/icons/play';
import { Fragment } from 'react';
import { Card, Notice, RowGroup, SectionHeader } from '../../../components/ui';
import { useRecord } from '../../../hooks/useRecords';
import { isFailedAnswer } from '../../../rules/checklistAnswers';
import { MAX_SITE_DISTANCE_M } from '../../../rules/distance';
import type { ScheduledTask, TaskSubmission } from '../../../types/tasks';
import { compareTimestamps } from '../../../utils/arrays';
import { formatCount, formatDistance } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';
import { AnswerRow } from './AnswerRow';
import { AuditedAssets } from './AuditedAssets';
import { AuditFuel } from './AuditFuel';
import { VisitEvent } from './VisitEvent';

interface SubmissionProps {
  task: ScheduledTask;
  submission: TaskSubmission;
}

function getLocationWarning(submission: TaskSubmission): string | null {
  if (submission.isLocationMocked) {
    return 'The phone reported a simulated position.';
  }
  const distanceM = Math.max(
    submission.distanceM,
    submission.startDistanceM ?? 0,
  );
  return distanceM > MAX_SITE_DISTANCE_M
    ? `Recorded ${formatDistance(distanceM)} away from the site.`
    : null;
}

function Visit({
  title,
  submission,
}: {
  title: string;
  submission: TaskSubmission;
}) {
  const { userId, startedAt, submittedAt } = submission;
  const warning = getLocationWarning(submission);
  const duration =
    startedAt &&
    formatDuration(Date.parse(submittedAt) - Date.parse(startedAt));
  return (
    <>
      <SectionHeader
        title={title}
        detail={duration ? `Took ${duration}` : undefined}
      />
      <Card>
        {startedAt !== null && (
          <VisitEvent
            icon={Play}
            verb="Started"
            userId={userId}
            at={startedAt}
            distanceM={submission.startDistanceM}
          />
        )}
        <VisitEvent
          icon={Check}
          verb="Submitted"
          userId={userId}
          at={submittedAt}
          distanceM={submission.distanceM}
        />
        {warning && <Notice tone="major" icon={MapPinX} message={warning} />}
      </Card>
    </>
  );
}

function Answers({ task, submission }: SubmissionProps) {
  const { answers, templateVersionId } = submission;
  const items = useRecord('checklistVersion', templateVersionId)?.items ?? [];
  const failedCount = items.filter(item =>
    isFailedAnswer(item, answers[item.id] ?? {}),
  ).length;
  return (
    <>
      <SectionHeader
        title="Answers"
        detail={
          failedCount > 0
            ? `${failedCount} of ${items.length} failed`
            : formatCount(items.length, 'item')
        }
      />
      <RowGroup>
        {items.map((item, index) => (
          <AnswerRow
            key={item.id}
            task={task}
            item={item}
            index={index}
            answer={answers[item.id]}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface SubmissionListProps {
  task: ScheduledTask;
  submissions: readonly TaskSubmission[];
}

/** Every submission of `task`, oldest first. */
export function SubmissionList({ task, submissions }: SubmissionListProps) {
  const sortedSubmissions = [...submissions].sort((left, right) =>
    compareTimestamps(left.submittedAt, right.submittedAt),
  );
  return sortedSubmissions.map((submission, index) => (
    <Fragment key={submission.id}>
      <Visit
        submission={submission}
        title={
          submissions.length > 1
            ? `Submission ${index + 1} of ${submissions.length}`
            : 'Visit'
        }
      />
      <AuditFuel submission={submission} />
      {submission.audit && <AuditedAssets audit={submission.audit} />}
      <Answers task={task} submission={submission} />
    </Fragment>
  ));
}
