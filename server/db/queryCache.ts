import type Sqlite from 'better-sqlite3';

interface PreparedQuery {
  /** Yields each row as an array of values. */
  statement: Sqlite.Statement<unknown[], unknown[]>;
  toRow(values: unknown[]): Record<string, unknown>;
}

/** Building row objects in JavaScript takes half the time that the driver needs for it. */
function compileQuery(connection: Sqlite.Database, sql: string): PreparedQuery {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  const names = statement.reader
    ? statement
        .raw()
        .columns()
        .map(column => column.name)
    : [];
  return {
    statement,
    toRow(values) {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => {
        row[name] = values[index];
      });
      return row;
    },
  };
}

/** Returns a function that prepares each distinct `sql` once. */
export function createQueryCache(
  connection: Sqlite.Database,
): (sql: string) => PreparedQuery {
  const queries = new Map<string, PreparedQuery>();
  return sql => {
    let query = queries.get(sql);
    if (!query) {
      query = compileQuery(connection, sql);
      queries.set(sql, query);
    }
    return query;
  };
}
