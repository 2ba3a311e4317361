import type {FieldErrors} from '../../../../../domain/api/errors';

/** Converts react-hook-form's nested errors to the API's map from dotted path to message. */
export function flattenErrors(node: object, path: string[] = []): FieldErrors {
  const errors: FieldErrors = {};
  for (const [key, child] of Object.entries(node)) {
    if (key === 'message' && typeof child === 'string') {
      errors[path.join('.')] = child;
    } else if (key !== 'ref' && typeof child === 'object' && child !== null) {
      // An array's own error is stored under `root`.
      Object.assign(
        errors,
        flattenErrors(child, key === 'root' ? path : [...path, key]),
      );
    }
  }
  return errors;
}
