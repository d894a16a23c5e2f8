import { act, screen } from '@testing-library/react-native';
import { buildUser, NOW_ISO, TECHNICIAN } from '../../../../test/factories';
import { buildAudit } from '../../../../test/fuelFactories';
import { renderApp } from '../../../../test/renderApp';
import {
  buildSubmission,
  buildTaskScenario,
} from '../../../../test/taskFactories';

const OTHER_TECHNICIAN = buildUser({ name: 'Tunde Okafor' });

beforeEach(() => {
  jest.useFakeTimers();
});

function buildReadings(fuelLevelPct: number) {
  return {
    fuelLevelPct,
    hourMeter: 1600,
    assets: [],
    missingAssetTicketId: null,
  };
}

/** Tunde submitted first, but offline, so the server reconciled the later submission. */
async function renderAuditWithTwoSubmissions() {
  const { site, task, records } = buildTaskScenario(undefined, {
    type: 'audit',
    status: 'done',
    endedAt: NOW_ISO,
  });
  await renderApp({
    records: {
      ...records,
      user: [OTHER_TECHNICIAN],
      taskSubmission: [
        buildSubmission(task, { audit: buildReadings(30) }),
        buildSubmission(task, {
          userId: OTHER_TECHNICIAN.id,
          submittedAt: '2026-03-01T09:00:00Z',
          audit: buildReadings(45),
        }),
      ],
      fuelAudit: [buildAudit(site, { taskId: task.id })],
    },
    route: { name: 'TaskDetail', params: { taskId: task.id } },
  });
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(text => text.children.join(''));
}

test('submissions are listed oldest first, each with its author', async () => {
  await renderAuditWithTwoSubmissions();

  expect(listTexts(/^Submi/)).toEqual([
    'Submission 1 of 2',
    'Submitted by Tunde Okafor',
    'Submission 2 of 2',
    'Submitted by Musa Bello',
  ]);
});

test('the reconciliation is shown with the submission that it used', async () => {
  await renderAuditWithTwoSubmissions();

  expect(listTexts(/^(Submission|45%|Fuel reconciliation)/)).toEqual([
    'Submission 1 of 2',
    '45%',
    'Submission 2 of 2',
    'Fuel reconciliation',
  ]);
});

test('an unsent audit of a site without a tank promises no reconciliation', async () => {
  const { site, task, records } = buildTaskScenario([], { type: 'audit' });
  const { app, user } = await renderApp({
    user: TECHNICIAN,
    records: { ...records, site: [{ ...site, tankCapacityL: 0 }] },
    route: { name: 'TaskDetail', params: { taskId: task.id } },
  });
  await act(() => app.setOnline(false));
  await user.press(screen.getByRole('button', { name: 'Start' }));

  await user.press(await screen.findByRole('button', { name: 'Submit' }));

  expect(await screen.findByText(/^Submitted by/)).toBeOnTheScreen();
  expect(screen.queryByText(/fuel reconciliation/i)).toBeNull();
});
