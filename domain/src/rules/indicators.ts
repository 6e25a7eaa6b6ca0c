import { DEFAULT_INDICATOR_DAYS } from '../limits';
import { CARGO_TYPES, VEHICLE_TYPES, type CargoType, type VehicleType } from '../model/vocabulary';
import { shiftDay, type Day } from '../time';
import type { Indicators } from '../wire/replies';

/** Counts and sums over the range's schedules of one vehicle type and cargo type. */
export interface Tally {
  vehicleType: VehicleType;
  cargoType: CargoType;
  total: number;
  confirmedEver: number;
  rejected: number;
  noShows: number;
  /** Slots that have ended, whatever the status. */
  slotsPassed: number;
  responded: number;
  responseMinutes: number;
  received: number;
  /** From arrival to receipt. */
  visitMinutes: number;
  /** Received schedules that arrived by the slot's start plus the tolerance. */
  onTime: number;
}

export interface DockUse {
  /** The parts of finished stays at a dock that lie inside the range. */
  occupiedMinutes: number;
  /** Active docks times the minutes in the range. */
  availableMinutes: number;
}

type Efficiency = Omit<Indicators['byCargoType'][number], 'type'>;

function ratio(part: number, whole: number): number | null {
  return whole === 0 ? null : part / whole;
}

/** Stays at docks that have since been deactivated, for one, could add up to more than the whole. */
function share(part: number, whole: number): number | null {
  return ratio(Math.min(part, whole), whole);
}

function sum(tallies: readonly Tally[], field: Exclude<keyof Tally, `${string}Type`>): number {
  return tallies.reduce((total, tally) => total + tally[field], 0);
}

function efficiencyOf(tallies: readonly Tally[]): Efficiency {
  const count = sum(tallies, 'received');
  return {
    count,
    meanMinutes: ratio(sum(tallies, 'visitMinutes'), count),
    onTimeShare: share(sum(tallies, 'onTime'), count),
  };
}

export function indicatorsFrom(tallies: readonly Tally[], docks: DockUse): Indicators {
  const confirmedEver = sum(tallies, 'confirmedEver');
  return {
    total: sum(tallies, 'total'),
    approvalRate: share(confirmedEver, confirmedEver + sum(tallies, 'rejected')),
    noShowRate: share(sum(tallies, 'noShows'), sum(tallies, 'slotsPassed')),
    avgResponseMin: ratio(sum(tallies, 'responseMinutes'), sum(tallies, 'responded')),
    dockOccupancy: share(docks.occupiedMinutes, docks.availableMinutes),
    byVehicleType: VEHICLE_TYPES.map((type) => ({
      type,
      ...efficiencyOf(tallies.filter(({ vehicleType }) => vehicleType === type)),
    })),
    byCargoType: CARGO_TYPES.map((type) => ({
      type,
      ...efficiencyOf(tallies.filter(({ cargoType }) => cargoType === type)),
    })),
  };
}

/** A range ends today and is 30 days long, unless it says otherwise. */
export function indicatorRange(asked: { from?: Day; to?: Day }, today: Day): { from: Day; to: Day } {
  const to = asked.to ?? today;
  return { from: asked.from ?? shiftDay(to, 1 - DEFAULT_INDICATOR_DAYS), to };
}
