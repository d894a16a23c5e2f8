import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const HEALTH_URL = 'https://ops.example.com/health';

let netInfoListeners;

beforeEach(() => {
  NetInfo.configure.mockImplementation(() => {
    netInfoListeners = [];
  });
  NetInfo.addEventListener.mockImplementation(listener =>
    netInfoListeners.push(listener),
  );
});

function emitState(state) {
  netInfoListeners.forEach(listener => listener(state));
}

function subscribeToConnectivity() {
  const connectivity = createConnectivity();
  const states = [];
  const unsubscribe = connectivity.subscribe(isConnected =>
    states.push(isConnected),
  );
  return { connectivity, states, unsubscribe };
}

test('probes no address until the server is known', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('probes a reachable server only every 15 minutes', () => {
  createConnectivity().setReachabilityUrl(HEALTH_URL);

  expect(NetInfo.configure.mock.lastCall[0].reachabilityLongTimeout).toBe(
    900_000,
  );
});

test('probes the server with GET', () => {
  createConnectivity().setReachabilityUrl(HEALTH_URL);

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: HEALTH_URL,
    reachabilityMethod: 'GET',
  });
});

test('ignores reachability until the server is known', () => {
  const { states } = subscribeToConnectivity();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(states).toEqual([true]);
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, [true, false]],
  [{ isConnected: true, isInternetReachable: false }, [true, false]],
  [{ isConnected: true, isInternetReachable: null }, [true]],
  [{ isConnected: null, isInternetReachable: null }, [true]],
])(
  'reports %j as %j to a listener added before the server was set',
  (state, expectedStates) => {
    const { connectivity, states } = subscribeToConnectivity();
    connectivity.setReachabilityUrl(HEALTH_URL);

    emitState(state);

    expect(states).toEqual(expectedStates);
  },
);

test('stops reporting after unsubscribing', () => {
  const { states, unsubscribe } = subscribeToConnectivity();
  unsubscribe();

  emitState({ isConnected: false });

  expect(states).toEqual([true]);
});
