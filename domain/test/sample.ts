import type { Bay, Schedule } from '../src';

export const NOW = Date.parse('2027-01-06T13:00:00Z');

export function sampleSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: 'schedule',
    companyId: 'company',
    locationId: 'location',
    ticketCode: 'ABC123',
    supplierId: 'supplier',
    supplierName: 'Sample Dairy',
    orderIds: [],
    slotStart: '2027-01-06T13:00:00.000Z',
    slotEnd: '2027-01-06T14:00:00.000Z',
    driverName: 'Sample Driver',
    plate: 'ABC1D23',
    vehicleType: 'truck',
    cargoType: 'dry',
    weightKg: 1000,
    bayId: null,
    status: 'confirmed',
    requestedAt: '2027-01-05T10:00:00.000Z',
    respondedAt: null,
    confirmedAt: null,
    arrivedAt: null,
    unloadStartAt: null,
    verifyStartAt: null,
    receivedAt: null,
    rejectReason: null,
    updatedAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

export function sampleBay(overrides: Partial<Bay> = {}): Bay {
  return { id: 'bay', locationId: 'location', code: 'Dock 1', kind: 'dock', active: true, heldBy: null, ...overrides };
}
