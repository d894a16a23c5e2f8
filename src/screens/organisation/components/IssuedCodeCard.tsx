import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { Card, Notice, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useSignInDetails } from '../../../hooks/useSession';
import type { IssuedCode } from '../../../types/organisation';
import { formatServerUrl } from '../../../utils/formatServerUrl';
import { formatDuration } from '../../../utils/formatTime';
import { ShareButton } from './ShareButton';

const TEXTS_BY_PURPOSE = {
  invitation: {
    label: 'Invitation code',
    instruction: 'Open Mastline and choose "I have an invitation code".',
  },
  passwordReset: {
    label: 'Reset code',
    instruction:
      'Open Mastline and choose "Forgot password?", then "I have a reset code".',
  },
};

export interface IssuedCodeCardProps {
  purpose: keyof typeof TEXTS_BY_PURPOSE;
  issuedCode: IssuedCode;
  email: string;
}

export function IssuedCodeCard({
  purpose,
  issuedCode: { code, expiresAt, isEmailed },
  email,
}: IssuedCodeCardProps) {
  const { serverUrl } = useSignInDetails();
  const { label, instruction } = TEXTS_BY_PURPOSE[purpose];
  const lifetime = formatDuration(Date.parse(expiresAt) - useNow());
  const validity = `Works once, within ${lifetime}`;
  const shareText = [
    instruction,
    `${label}: ${code}`,
    `Server address: ${formatServerUrl(serverUrl ?? '')}`,
    validity,
  ].join('\n');

  return (
    <>
      <Card variant="hero" gap="xs">
        <Text variant="label" color="inverse" align="center">
          {label}
        </Text>
        <Text selectable variant="metric" color="inverse" align="center">
          {code}
        </Text>
        <Text variant="label" color="inverse" align="center">
          {validity}
        </Text>
      </Card>
      {isEmailed ? (
        <Notice icon={MailCheck} message={`Also emailed to ${email}`} />
      ) : (
        <Notice
          tone="major"
          icon={MailX}
          message="This server does not send email. Share the code now: it is shown only once."
        />
      )}
      <ShareButton label="Share code" text={shareText} />
    </>
  );
}
