export type Query = Record<string, string | string[] | number | undefined>;

export function withQuery(route: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, values = []]) =>
    [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`),
  );
  return pairs.length > 0 ? `${route}?${pairs.join('&')}` : route;
}
