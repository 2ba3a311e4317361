// Field schemas shared by routes and forms. Their messages are shown to users.
import * as z from 'zod';
import {LIMITS} from '../rules/limits';

const ID_PATTERN = /^[\w-]{1,64}$/;
const CLOCK_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const UPI_ID_PATTERN = /^[a-z0-9][a-z0-9._-]{1,99}@[a-z][a-z0-9]{1,49}$/;
const DATE_MESSAGE = 'Choose a date between the years 2000 and 2099';
const hasSupportedYear = (text: string): boolean => text.startsWith('20');

export const idSchema = z.string().regex(ID_PATTERN, 'This is not a valid id');
export const idParamsSchema = z.object({id: idSchema});
export const sportCodeSchema = z
  .string()
  .regex(/^[a-z][a-z0-9_]{1,31}$/, 'Choose a sport');
export const dateSchema = z.iso
  .date('Choose a date')
  .refine(hasSupportedYear, DATE_MESSAGE);
export const clockSchema = z.string().regex(CLOCK_PATTERN, 'Choose a time');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A clock time that ends a range, where `24:00` means midnight. */
export const endClockSchema = z
  .string()
  .overwrite(clock => (clock === '24:00' ? '00:00' : clock))
  .pipe(clockSchema);

/** An instant in a response: ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

/** An instant in a request: ISO 8601 with any offset, parsed to epoch milliseconds. */
export const instantSchema = z
  .union(
    [
      z.iso.datetime({offset: true}),
      z.iso.datetime({offset: true, precision: -1}),
    ],
    'Choose a date and time',
  )
  .refine(hasSupportedYear, DATE_MESSAGE)
  .transform(text => Date.parse(text));

/** Extend with `safeExtend`, which keeps the order check. */
export const intervalSchema = z
  .object({start: instantSchema, end: instantSchema})
  .refine(({start, end}) => start < end, {
    path: ['end'],
    message: 'The end must be after the start',
  });

export const paiseSchema = z.int().min(0);

export const upiIdSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toLowerCase())
  .regex(UPI_ID_PATTERN, 'Enter a UPI ID, such as name@bank');

/** Trimmed multi-line text without control characters. `maxLength` counts code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text =>
      text
        .replace(/\r\n?/g, '\n')
        .replace(/(?![\n\t])\p{Cc}/gu, '')
        .trim(),
    )
    .refine(
      text => text.length <= 2 * maxLength && [...text].length <= maxLength,
      `Use at most ${maxLength} characters`,
    )
    .meta({maxLength});
}

/** Single-line text with runs of whitespace collapsed. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(text =>
    text.replace(/\s+/g, ' '),
  );
}

export const nameSchema = createLineSchema(LIMITS.maxNameLength).min(
  1,
  'Enter a name',
);
export const reasonSchema = createLineSchema(LIMITS.maxReasonLength).min(
  1,
  'Give a reason',
);

/** A number in a query string. */
export function createQueryNumberSchema(
  schema: z.ZodNumber,
): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodNumber> {
  return z.coerce.number<number>().pipe(schema);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: createQueryNumberSchema(
    z.int().min(1).max(LIMITS.maxPageSize),
  ).default(LIMITS.defaultPageSize),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}
