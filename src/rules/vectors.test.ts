import distanceVectors from '../../server/tests/vectors/distance.json';
import healthVectors from '../../server/tests/vectors/health.json';
import dueTimeVectors from '../../server/tests/vectors/ticket_due_times.json';
import transitionVectors from '../../server/tests/vectors/ticket_transitions.json';
import { getDistanceM, isFarFromSite } from './distance';
import { calculateHealth, getNoDataTimeMs } from './health';
import { getDueAt } from './tickets';
import { checkTransition, TRANSITION_STATUSES } from './ticketTransitions';

test.each(healthVectors)('health: $name', vector => {
  const counts = {
    critical: vector.criticalCount,
    major: vector.majorCount,
    minor: vector.minorCount,
  };
  const hasNoData = Date.parse(vector.now) >= getNoDataTimeMs(vector);

  expect(calculateHealth(counts, hasNoData)).toMatchObject({
    score: vector.expectedScore,
    band: vector.expectedBand,
  });
});

test.each(transitionVectors)('transition: $name', vector => {
  const error = checkTransition(vector.action, vector);

  expect(error).toEqual(vector.expectedError);
  expect(error ? null : TRANSITION_STATUSES[vector.action]).toBe(
    vector.expectedStatus,
  );
});

test.each(dueTimeVectors)('due time: $name', vector => {
  const dueAt = getDueAt(vector.severity, vector.createdAt);

  expect(Date.parse(dueAt)).toBe(Date.parse(vector.expectedDueAt));
});

test.each(distanceVectors)('distance: $name', vector => {
  const { origin, destination } = vector;

  expect(
    Math.abs(getDistanceM(origin, destination) - vector.expectedDistanceM),
  ).toBeLessThanOrEqual(vector.toleranceM);
  expect(isFarFromSite(origin, destination)).toBe(vector.expectedIsFar);
});
