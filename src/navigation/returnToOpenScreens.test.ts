import { CommonActions, StackRouter } from '@react-navigation/native';
import { returnToOpenScreens } from './returnToOpenScreens';

const OPTIONS = {
  routeNames: ['Tabs', 'SiteDetail', 'TicketDetail'],
  routeParamList: {},
  routeGetIdList: { SiteDetail: ({ params }) => params.siteId },
};

function listRoutesAfterOpening(siteId) {
  const router = returnToOpenScreens(StackRouter({}));
  const state = [
    CommonActions.navigate('SiteDetail', { siteId: 'first' }),
    CommonActions.navigate('TicketDetail'),
    CommonActions.navigate('SiteDetail', { siteId }),
  ].reduce(
    (current, action) => router.getStateForAction(current, action, OPTIONS),
    StackRouter({}).getInitialState(OPTIONS),
  );
  return state.routes.map(route => route.name);
}

test('opening a record that is already in the stack goes back to it', () => {
  expect(listRoutesAfterOpening('first')).toEqual(['Tabs', 'SiteDetail']);
});

test('opening another record of the same kind adds a screen', () => {
  expect(listRoutesAfterOpening('second')).toEqual([
    'Tabs',
    'SiteDetail',
    'TicketDetail',
    'SiteDetail',
  ]);
});
