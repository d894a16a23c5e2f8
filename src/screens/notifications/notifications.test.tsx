import { act, screen } from '@testing-library/react-native';
import {
  buildNotification,
  buildSite,
  buildTicket,
  buildUser,
  SUPERVISOR,
  TECHNICIAN,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import type { TestApp } from '../../../test/startTestApp';
import type { Notification } from '../../types/records';

const site = buildSite({ code: 'TWR-0142' });
const ticket = buildTicket({ siteId: site.id, number: 47 });
const userId = SUPERVISOR.id;

beforeEach(() => jest.useFakeTimers());

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('the list', () => {
  function renderList(notification: Notification[]) {
    return renderApp({
      records: { site: [site], ticket: [ticket], notification },
      route: { name: 'Notifications' },
    });
  }

  test('groups notifications by day', async () => {
    await renderList([
      buildNotification({ userId, createdAt: '2026-03-01T10:00:00Z' }),
      buildNotification({ userId }),
    ]);

    const headings = await screen.findAllByRole('heading', {
      name: /^(Today|Yesterday)$/,
    });

    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  test('opens the record and marks the notification as read', async () => {
    const notification = buildNotification({ userId, targetId: ticket.id });
    const { app, user } = await renderList([notification]);

    await user.press(await findButton(/^Unread: Ticket assigned/));

    expect(
      await screen.findByRole('heading', { name: 'Ticket #47' }),
    ).toBeOnTheScreen();
    await act(() => app.sync());
    expect(app.api.getRecord('notification', notification.id)?.readAt).toBe(
      '2026-03-02T10:00:00.000Z',
    );
  });

  test('opens the site if the record is gone', async () => {
    const { user } = await renderList([
      buildNotification({ userId, siteId: site.id }),
    ]);

    await user.press(await findButton(/^Unread/));

    expect(
      await screen.findByText('This ticket is no longer available'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /TWR-0142/ })).toBeOnTheScreen();
  });

  test('opens the task list for several tasks', async () => {
    const notification = buildNotification({
      userId: TECHNICIAN.id,
      kind: 'task_assigned',
      targetEntity: 'user',
    });
    const { user } = await renderApp({
      user: TECHNICIAN,
      records: { notification: [notification] },
      route: { name: 'Notifications' },
    });

    await user.press(await findButton(/^Unread/));

    expect(
      await screen.findByRole('heading', { name: 'Tasks' }),
    ).toBeOnTheScreen();
  });

  test('opens the workload planner for returned work', async () => {
    const { user } = await renderList([
      buildNotification({
        userId,
        kind: 'work_returned',
        targetEntity: 'user',
      }),
    ]);

    await user.press(await findButton(/^Unread/));

    expect(
      await screen.findByRole('heading', { name: 'Workload' }),
    ).toBeOnTheScreen();
  });

  test('marks more notifications as read than one submit may hold', async () => {
    const { app, user } = await renderList(
      Array.from({ length: 501 }, () => buildNotification({ userId })),
    );
    await act(() => app.setOnline(false));

    await user.press(await findButton('Mark all read'));

    expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  function deliverNotifications(app: TestApp, notifications: Notification[]) {
    notifications.forEach(notification =>
      app.api.put('notification', notification),
    );
    return act(() => app.sync());
  }

  test('stays hidden for a muted kind, which still counts as unread', async () => {
    const viewer = buildUser({ mutedNotificationKinds: ['ticket_assigned'] });
    const { app } = await renderApp({ user: viewer });

    await deliverNotifications(app, [buildNotification({ userId: viewer.id })]);

    expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
    expect(screen.queryByText('Ticket assigned to you')).toBeNull();
  });

  test('shows a burst as one message, led by its critical alarm', async () => {
    const { app } = await renderApp();

    await deliverNotifications(app, [
      buildNotification({ userId }),
      buildNotification({
        userId,
        kind: 'critical_alarm',
        title: 'Critical alarm at TWR-0142',
      }),
      buildNotification({ userId }),
    ]);

    expect(await findButton(/Critical alarm at TWR-0142/)).toHaveTextContent(
      /and 2 more notifications/,
    );
  });

  test('disappears after 6 seconds', async () => {
    const { app } = await renderApp();
    await deliverNotifications(app, [buildNotification({ userId })]);
    await screen.findByText('Ticket assigned to you');

    await act(() => app.clock.advance(6000));

    expect(screen.queryByText('Ticket assigned to you')).toBeNull();
  });
});
