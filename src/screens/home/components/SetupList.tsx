import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  Card,
  IconTile,
  ListRow,
  Pill,
  RowGroup,
  SectionHeader,
  Text,
  type IconComponent,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSetupVisibility } from '../../../hooks/useSetupVisibility';
import {
  selectSetupProgress,
  type SetupStepName,
} from '../../../redux/home/selectors';
import type { RootRoutes } from '../../../types/routes';

interface SetupStep {
  name: SetupStepName;
  title: string;
  subtitle: string;
  icon: IconComponent;
  requiresAdmin?: boolean;
  open(navigation: Pick<NavigationProp<RootRoutes>, 'navigate'>): void;
}

type StepProgress = SetupStep & { isDone: boolean };

const STEPS: SetupStep[] = [
  {
    name: 'site',
    title: 'Add a site',
    subtitle: 'Its code, position and fuel tank',
    icon: RadioTower,
    open: navigation => navigation.navigate('SiteEditor', {}),
  },
  {
    name: 'technician',
    title: 'Invite a technician',
    subtitle: 'They join with a code',
    icon: UserPlus,
    open: navigation => navigation.navigate('MemberInvite'),
  },
  {
    name: 'checklist',
    title: 'Make a checklist',
    subtitle: 'For maintenance visits and audits',
    icon: ListChecks,
    open: navigation => navigation.navigate('TemplateList'),
  },
  {
    name: 'monitoring',
    title: 'Connect monitoring',
    subtitle: 'An API key for alarms and readings',
    icon: PlugZap,
    requiresAdmin: true,
    open: navigation => navigation.navigate('ApiKeyList'),
  },
];

function useSetupSteps(): StepProgress[] {
  const { isAdmin } = useCurrentUser();
  const progress = useAppSelector(selectSetupProgress);
  return STEPS.filter(step => isAdmin || !step.requiresAdmin).map(step => ({
    ...step,
    isDone: progress[step.name],
  }));
}

function StepRows({ steps }: { steps: StepProgress[] }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {steps.map(({ name, title, subtitle, icon, isDone, open }) => (
        <ListRow
          key={name}
          title={title}
          subtitle={subtitle}
          leading={
            isDone ? (
              <IconTile icon={Check} tone="success" />
            ) : (
              <IconTile icon={icon} />
            )
          }
          trailing={isDone && <Pill tone="success" label="Done" />}
          onPress={() => open(navigation)}
        />
      ))}
    </RowGroup>
  );
}

/** Replaces the dashboard until there is a site. */
export function SetupList() {
  const steps = useSetupSteps();
  const doneCount = steps.filter(step => step.isDone).length;
  return (
    <>
      <Card variant="hero" gap="xs">
        <Text role="heading" variant="heading" color="inverse">
          Welcome to Mastline
        </Text>
        <Text color="inverse">
          Add your first site, and this page will show its alarms, tickets, fuel
          and health as they change.
        </Text>
      </Card>
      <SectionHeader
        title="Get set up"
        detail={`${doneCount} of ${steps.length} done`}
      />
      <StepRows steps={steps} />
    </>
  );
}

/** Stays on the dashboard until every step is done, or the user hides it. */
export function RemainingSetupSteps() {
  const steps = useSetupSteps();
  const { isHidden, hide } = useSetupVisibility();
  const remainingSteps = steps.filter(step => !step.isDone);
  if (isHidden || remainingSteps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Finish setting up"
        link={{ label: 'Hide', onPress: hide }}
      />
      <StepRows steps={remainingSteps} />
    </>
  );
}
