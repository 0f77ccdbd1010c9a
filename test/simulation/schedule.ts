import fc from 'fast-check';

const NETWORK_FAULTS = [
  'dropped_request',
  'lost_response',
  'duplicated_request',
  /** Fails on the phone, and reaches the server at a later step. */
  'delayed_request',
  /** Reaches the server, and its response arrives at the phone's next `sync` step. */
  'stalled_response',
  'captive_portal',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number] | 'none';

const WEIGHT_BY_ACTION = {
  sync: 10,
  create: 6,
  edit: 4,
  addPhoto: 3,
  submit: 7,
  submitInvalid: 1,
  withdraw: 7,
  delete: 2,
  keepLocalVersion: 4,
  keepServerVersion: 2,
  approve: 1,
  return: 4,
  addAttachment: 7,
  moveAttachment: 4,
  removeAttachment: 2,
  markAddress: 5,
  undoOutcome: 3,
  assignArea: 2,
  deliverDelayedRequest: 2,
  disconnect: 2,
  shiftClock: 1,
  expireLicense: 1,
  changeLink: 4,
  switchIncident: 2,
  moveToOtherIncident: 3,
  upgradeApp: 1,
};
export type Action = keyof typeof WEIGHT_BY_ACTION;

export interface Step {
  action: Action;
  phoneIndex: number;
  /** Selects among the records, requests or offsets to which the action applies. */
  targetIndex: number;
  /** The faults of the phone's next requests, in order. */
  faults: NetworkFault[];
  /** The process is killed before the storage operation with this index. */
  fatalOperationIndex: number | null;
}

const stepArbitrary = fc.record<Step>(
  {
    action: fc.oneof(
      ...Object.entries(WEIGHT_BY_ACTION).map(([action, weight]) => ({
        arbitrary: fc.constant(action as Action),
        weight,
      })),
    ),
    phoneIndex: fc.constantFrom(0, 1, 0, 1, 2),
    targetIndex: fc.nat(5),
    faults: fc.oneof(
      fc.constant<NetworkFault[]>([]),
      fc.array(fc.constantFrom<NetworkFault>('none', 'none', ...NETWORK_FAULTS), { maxLength: 4 }),
    ),
    fatalOperationIndex: fc.oneof(
      { withCrossShrink: true },
      { arbitrary: fc.constant(null), weight: 5 },
      { arbitrary: fc.noBias(fc.nat(70)), weight: 1 },
    ),
  },
  { noNullPrototype: true },
);

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
