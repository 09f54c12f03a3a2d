import { fetchAllPages } from "@hourtide/client";
import type { OfficeClient } from "@hourtide/client/office";
import type { BalanceRow, IsoDate } from "@hourtide/domain";

export function fetchBalances(
  client: OfficeClient,
  companyId: string,
  date: IsoDate,
  signal?: AbortSignal,
): Promise<BalanceRow[]> {
  return fetchAllPages(
    (cursor) => client.callOperation("listBalances", { companyId, date, cursor }),
    signal,
  );
}
