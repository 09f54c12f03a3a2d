import { useSearchParameter } from "../../hooks/useSearchParameter";
import { PERIOD_FILTERS, type PeriodFilterName } from "./periodRows";

/** Returns the status filter that the address names, and its setter. */
export function usePeriodFilter(): [PeriodFilterName, (filterName: PeriodFilterName) => void] {
  const [parameter, setParameter] = useSearchParameter("show");
  return [PERIOD_FILTERS.find(({ value }) => value === parameter)?.value ?? "all", setParameter];
}
