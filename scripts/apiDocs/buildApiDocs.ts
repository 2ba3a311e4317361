import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {z} from 'zod';
import {userSchema} from '../../domain/api/account';
import {bookingSchema} from '../../domain/api/bookings';
import {ERROR_STATUSES} from '../../domain/api/errors';
import {
  clockSchema,
  dateSchema,
  idSchema,
  instantSchema,
  paiseSchema,
  timestampSchema,
} from '../../domain/api/fields';
import {blockSchema, ownerBookingSchema} from '../../domain/api/ownerCalendar';
import {paymentSchema, refundSchema} from '../../domain/api/payments';
import {reviewSchema} from '../../domain/api/reviews';
import type {Route} from '../../domain/api/route';
import {routes} from '../../domain/api/routes';
import {
  facilitySchema,
  freeTimeSchema,
  openingHoursSchema,
  priceBandSchema,
  turfCardSchema,
  turfSchema,
} from '../../domain/api/turfs';
import {createNamedTypes, formatType, toJsonSchema} from './typeNotation';

export const API_DOCS_FILE = 'docs/api.md';

/** The template explains these. */
const SCALAR_SCHEMAS = {
  Id: idSchema,
  Date: dateSchema,
  Clock: clockSchema,
  Instant: timestampSchema,
  Paise: paiseSchema,
};

const RESOURCE_SCHEMAS = {
  User: userSchema,
  Turf: turfSchema,
  OwnerTurf: routes.getOwnerTurf.response,
  TurfCard: turfCardSchema,
  Facility: facilitySchema,
  OpeningHours: openingHoursSchema,
  PriceBand: priceBandSchema,
  FreeTime: freeTimeSchema,
  Booking: bookingSchema,
  OwnerBooking: ownerBookingSchema,
  Payment: paymentSchema,
  Refund: refundSchema,
  Split: routes.saveSplit.response,
  SlotAlert: routes.createSlotAlert.response,
  Review: reviewSchema,
  Notification: routes.updateNotification.response,
  Block: blockSchema,
};

const NAMED_SCHEMAS = {...SCALAR_SCHEMAS, ...RESOURCE_SCHEMAS};
const NAMED_TYPES = {
  input: createNamedTypes({...NAMED_SCHEMAS, Instant: instantSchema}, 'input'),
  output: createNamedTypes(NAMED_SCHEMAS, 'output'),
};

const ACCESS_LABELS = {public: 'Public', user: 'Signed in', owner: 'Owner'};

function formatSchema(schema: z.ZodType, io: 'input' | 'output'): string {
  return `\`${formatType(toJsonSchema(schema, io), NAMED_TYPES[io])}\``;
}

function formatResponse({response, responseType, status}: Route): string {
  return response
    ? `${status ?? 200}: ${responseType ?? formatSchema(response, 'output')}`
    : '204';
}

function formatRoute(route: Route): string {
  const parts = [
    route.query && `Query: ${formatSchema(route.query, 'input')}`,
    route.body && `Body: ${formatSchema(route.body, 'input')}`,
    formatResponse(route),
  ];
  return [
    `### ${route.method.toUpperCase()} ${route.path}`,
    `${ACCESS_LABELS[route.access]}. ${route.summary}`,
    parts.flatMap(part => (part ? `- ${part}` : [])).join('\n'),
  ].join('\n\n');
}

function formatResource(name: string): string {
  const {[name]: schema, ...otherTypes} = NAMED_TYPES.output;
  return `- **${name}**: \`${formatType(schema!, otherTypes)}\``;
}

function formatErrorStatus(status: number): string {
  const codes = Object.entries(ERROR_STATUSES).flatMap(([code, codeStatus]) =>
    codeStatus === status ? `\`${code}\`` : [],
  );
  return `- ${status}: ${codes.join(', ')}`;
}

export function buildApiDocs(): string {
  const sections: Record<string, string> = {
    errors: [...new Set(Object.values(ERROR_STATUSES))]
      .map(formatErrorStatus)
      .join('\n'),
    routes: Object.values(routes).map(formatRoute).join('\n\n'),
    resources: Object.keys(RESOURCE_SCHEMAS).map(formatResource).join('\n'),
  };
  return readFileSync(path.join(__dirname, 'template.md'), 'utf8').replace(
    /{{(\w+)}}/g,
    (_match, name) => sections[name]!,
  );
}
