/** In Unicode code points. */
export const MAX_QUERY_LENGTH = 200;

export function isQueryTooLong(query: string): boolean {
  return query.length > MAX_QUERY_LENGTH && Array.from(query).length > MAX_QUERY_LENGTH;
}
