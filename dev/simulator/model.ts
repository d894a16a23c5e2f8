/**
 * The physical model of a site: its generator covers a daily grid outage and drains the tank.
 * The state at `seededAt` is given. History is computed backwards from it and the future forwards,
 * so the seed controls what the app shows first, and both halves join without a step.
 */
import { getRandomNumber, roundNumber } from './random';
import { DAY_MS, HOUR_MS, MINUTE_MS, getLocalHour, getLocalTime } from './time';

export const HISTORY_PERIOD_MS = 31 * DAY_MS;
export const STEP_MS = 15 * MINUTE_MS;

const STEP_HOURS = STEP_MS / HOUR_MS;
const SITE_LOAD_KW = 3.2;
const DELIVERY_FRACTIONS = { min: 0.4, max: 0.6 };
const FULL_FRACTION = 0.85;
const REORDER_FRACTION = 0.06;
const WORKING_HOURS = { start: 9, end: 17 };

/** A scripted delivery (positive `litres`) or theft (negative). */
export interface TankEvent {
  daysAgo: number;
  hour: number;
  litres: number;
}

export interface SiteModel {
  code: string;
  /** 0 for a site with neither a tank nor a generator. */
  tankCapacityL: number;
  burnRateLph: number;
  dailyRunHours: number;
  /** The tank level at `seededAt`. */
  levelPct: number;
  hasLevelSensor: boolean;
  tankEvents: TankEvent[];
  sampleIntervalMs: number;
  /** A period without readings, in hours before `seededAt`. Without an end, it never ends. */
  outage?: { startHoursAgo: number; endHoursAgo?: number };
}

export interface SiteState {
  time: number;
  volumeL: number;
  runHours: number;
  gridKwh: number;
}

export interface Delivery {
  litres: number;
  /** The state just before the delivery. */
  state: SiteState;
}

/** A fill that someone logged in the app after seeding. */
export interface LoggedFill {
  time: number;
  litres: number;
}

export interface SiteHistory {
  /** Oldest first, as are `deliveries`. */
  states: SiteState[];
  deliveries: Delivery[];
}

/** Sites report at different minutes, so each has its own origin shortly before `seededAt`. */
export function getInitialState(site: SiteModel, seededAt: number): SiteState {
  return {
    time:
      seededAt -
      roundNumber(getRandomNumber(`${site.code} phase`, 0, 9)) * MINUTE_MS,
    volumeL: (site.levelPct / 100) * site.tankCapacityL,
    runHours: roundNumber(
      getRandomNumber(`${site.code} run hours`, 2_000, 9_000),
    ),
    gridKwh: roundNumber(getRandomNumber(`${site.code} grid`, 12_000, 40_000)),
  };
}

function isGeneratorRunning(
  site: SiteModel,
  seededAt: number,
  time: number,
): boolean {
  const dayIndex = Math.floor((time - getLocalTime(seededAt, 0, 0)) / DAY_MS);
  const key = `${site.code} day ${dayIndex}`;
  const durationHours =
    site.dailyRunHours * getRandomNumber(`${key} duration`, 0.8, 1.2);
  const startHour = getRandomNumber(`${key} start`, 0, 24 - durationHours);
  const hour = getLocalHour(time);
  return hour >= startHour && hour < startHour + durationHours;
}

function isWorkingTime(time: number): boolean {
  const hour = getLocalHour(time);
  return hour >= WORKING_HOURS.start && hour < WORKING_HOURS.end;
}

/** Moves one step forwards (1) or backwards (-1), without deliveries or thefts. */
function applyStep(
  site: SiteModel,
  seededAt: number,
  state: SiteState,
  direction: 1 | -1,
): SiteState {
  const time = state.time + direction * STEP_MS;
  const hours = direction * STEP_HOURS;
  if (!isGeneratorRunning(site, seededAt, Math.min(time, state.time))) {
    return { ...state, time, gridKwh: state.gridKwh + hours * SITE_LOAD_KW };
  }
  return {
    ...state,
    time,
    runHours: state.runHours + hours,
    volumeL: state.volumeL - hours * site.burnRateLph,
  };
}

/** Returns the litres that entered the tank during the step that starts at `state.time`. */
function getPastInflowL(
  site: SiteModel,
  seededAt: number,
  state: SiteState,
): number {
  const event = site.tankEvents.find(({ daysAgo, hour }) => {
    const delayMs = getLocalTime(seededAt, -daysAgo, hour) - state.time;
    return delayMs >= 0 && delayMs < STEP_MS;
  });
  if (event) {
    return event.litres;
  }
  // Seen backwards, the level rises; a delivery explains a tank that is nearly full.
  if (
    state.volumeL <= FULL_FRACTION * site.tankCapacityL ||
    !isWorkingTime(state.time)
  ) {
    return 0;
  }
  const fraction = getRandomNumber(
    `${site.code} delivery ${state.runHours}`,
    DELIVERY_FRACTIONS.min,
    DELIVERY_FRACTIONS.max,
  );
  return roundNumber((fraction * site.tankCapacityL) / 10) * 10;
}

export function computeHistory(site: SiteModel, seededAt: number): SiteHistory {
  let state = getInitialState(site, seededAt);
  const states = [state];
  const deliveries: Delivery[] = [];
  while (state.time > seededAt - HISTORY_PERIOD_MS) {
    state = applyStep(site, seededAt, state, -1);
    const litres = getPastInflowL(site, seededAt, state);
    state.volumeL -= litres;
    states.push(state);
    if (litres > 0) {
      deliveries.push({ litres, state });
    }
  }
  return { states: states.reverse(), deliveries: deliveries.reverse() };
}

/**
 * Returns the states after the initial one, up to `endTime`. Each of `loggedFills` is delivered in
 * full, as far as the tank has room, and a tanker refills a nearly empty tank.
 */
export function computeFutureStates(
  site: SiteModel,
  seededAt: number,
  endTime: number,
  loggedFills: LoggedFill[],
): SiteState[] {
  const states: SiteState[] = [];
  let state = getInitialState(site, seededAt);
  while (state.time + STEP_MS <= endTime) {
    state = applyStep(site, seededAt, state, 1);
    for (const { time, litres } of loggedFills) {
      if (time > state.time - STEP_MS && time <= state.time) {
        state.volumeL = Math.min(site.tankCapacityL, state.volumeL + litres);
      }
    }
    if (state.volumeL < REORDER_FRACTION * site.tankCapacityL) {
      state.volumeL = FULL_FRACTION * site.tankCapacityL;
    }
    states.push(state);
  }
  return states;
}
