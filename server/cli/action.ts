import type {DataContext} from '../context';

export interface AdminContext extends DataContext {
  dataDirectory: string;
}

/** Returns the lines to print. */
export type AdminAction = (
  context: AdminContext,
) => string[] | Promise<string[]>;

export type ActionRunner = (action: AdminAction) => Promise<void>;
