import { calculateBalance } from "../balances/balances";
import type { BalanceInput } from "../balances/ledger";
import type { IsoDate } from "../model/fields";
import type { LeaveType } from "../model/leave";
import type { BalanceFigures } from "./reportRows";

/** The figures of a balance, in display order. */
export const BALANCE_FIGURES = [
  { key: "entitled", label: "Entitled" },
  { key: "taken", label: "Taken" },
  { key: "booked", label: "Booked" },
  { key: "pending", label: "Pending" },
  { key: "left", label: "Left" },
] as const;

/** Returns one person's balance on `date` for each active leave type whose allowance applies. */
export function listBalanceFigures(
  input: Omit<BalanceInput, "leaveType">,
  leaveTypes: readonly LeaveType[],
  date: IsoDate,
): BalanceFigures[] {
  return leaveTypes
    .filter(({ active }) => active)
    .flatMap((leaveType) => {
      const balance = calculateBalance({ ...input, leaveType }, date);
      if (!balance) return [];
      return {
        leaveTypeId: leaveType.id,
        leaveTypeName: leaveType.name,
        entitled: balance.entitled.toNumber(),
        taken: balance.taken.toNumber(),
        booked: balance.booked.toNumber(),
        pending: balance.pending.toNumber(),
        left: balance.left.toNumber(),
      };
    });
}
