import {InvalidArgumentError} from 'commander';
import type * as z from 'zod';
import {nameSchema} from '../../domain/api/fields';
import {LIMITS} from '../../domain/rules/limits';

/** A commander argument parser that validates with `schema`. */
export function createArgumentParser<Value>(
  schema: z.ZodType<Value>,
  expectation: string,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(`Expected ${expectation}.`);
    }
    return result.data;
  };
}

export const parseShortText = createArgumentParser(
  nameSchema,
  `1 to ${LIMITS.maxNameLength} characters`,
);
