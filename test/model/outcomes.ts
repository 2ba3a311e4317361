import type {ModelState} from './state';

/** States that no single response shows. */
const SELECT_FINAL_STATES = `
  SELECT 'booking: ' || status || coalesce(' by ' || cancelled_by, '') AS outcome FROM bookings
  UNION ALL SELECT 'booking: confirmed after its hold expired' FROM bookings WHERE confirmed_at >= hold_expires_at
  UNION ALL SELECT 'paid move: ' || status FROM booking_moves
  UNION ALL SELECT 'refund: ' || reason FROM refunds
  UNION ALL SELECT 'refund: processed under a new key' FROM refunds WHERE status = 'processed' AND failure_count > 0
  UNION ALL SELECT 'refund: listed for the operator' FROM refunds WHERE status = 'failed'
  UNION ALL SELECT 'erasure: booking without its player' FROM bookings WHERE player_id IS NULL
  UNION ALL SELECT 'erasure: turf without its owner' FROM turfs WHERE owner_id IS NULL`;

const REQUIRED_OUTCOMES = {
  checkOut: [
    '200',
    '409 slot_taken',
    '403 deletion_pending',
    '503 gateway_unavailable',
  ],
  requestOrder: ['200', '409 already_paid', '409 hold_ended'],
  attemptPayment: [
    'delivered once',
    'delivered twice',
    'delivered late',
    'delivered never',
  ],
  succeedFailedAttempt: ['done'],
  deliverOldEvent: ['late', 'repeated'],
  sendBadSignature: ['401'],
  settleRefund: ['processed', 'failed'],
  failProcessedRefund: ['done'],
  setGatewayBehaviour: ['fail', 'dropResponse'],
  cancelAsPlayer: ['200', '422 deadline_passed'],
  cancelAsOwner: ['200'],
  move: ['200', '200 with an order', '409 slot_taken', '409 move_pending'],
  block: ['201', '409 slot_taken'],
  unblock: ['204'],
  bookAtCounter: ['201', '409 slot_taken'],
  close: ['201 with refunds'],
  editTurf: ['200 with orphaned bookings'],
  restoreTurf: ['done'],
  recordPayout: ['done'],
  retryRefund: ['done'],
  booking: [
    'completed',
    'expired',
    'cancelled by player',
    'cancelled by owner',
    'cancelled by operator',
    'confirmed after its hold expired',
  ],
  'paid move': ['applied', 'void'],
  refund: [
    'cancelled',
    'cheaper_move',
    'duplicate_payment',
    'wrong_amount',
    'slot_unavailable',
    'unconfirmed_payment',
    'processed under a new key',
    'listed for the operator',
  ],
  erasure: ['booking without its player', 'turf without its owner'],
};

export function listFinalStates({server}: ModelState): string[] {
  return server.db
    .all<{outcome: string}>(SELECT_FINAL_STATES)
    .map(row => row.outcome);
}

/** The required outcomes that never occurred. A run that misses one proves too little. */
export function listMissingOutcomes(seenOutcomes: string[]): string[] {
  return Object.entries(REQUIRED_OUTCOMES)
    .flatMap(([kind, outcomes]) =>
      outcomes.map(outcome => `${kind}: ${outcome}`),
    )
    .filter(outcome => !seenOutcomes.includes(outcome));
}
