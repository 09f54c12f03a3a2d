import { fetchAllPages, type Client } from "@hourtide/client";
import type { BalanceRow, IsoDate } from "@hourtide/domain";

export function fetchBalances(
  client: Client,
  companyId: string,
  date: IsoDate,
  signal?: AbortSignal,
): Promise<BalanceRow[]> {
  return fetchAllPages(
    (cursor) => client.callOperation("listBalances", { companyId, date, cursor }),
    signal,
  );
}
