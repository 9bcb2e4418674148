import type { Category } from '@hearthroll/contracts';

export type RediscoverRoutes = {
  /** It keeps the day on which it was opened, also past midnight. */
  Memory: { today: string; year: number };
  Category: { category: Category };
  Countries: undefined;
  Place: { id: string; name: string; detail: string | null };
};
