const PAGE_ROWS = 1000;
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

/** Rows in the order of their ids, read in pages so that requests are answered in between. */
export async function* inPages<Row extends { id: string }>(
  read: (afterId: string, limit: number) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (let afterId: string | undefined = BEFORE_ALL_IDS; afterId;) {
    const rows = await read(afterId, PAGE_ROWS);
    yield rows;
    afterId = rows[PAGE_ROWS - 1]?.id;
  }
}
