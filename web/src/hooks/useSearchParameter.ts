import { useSearchParams } from "react-router";

/** State that lives in the address, so that a link, a reload and Back all restore it. */
export function useSearchParameter(name: string): [string | null, (value: string) => void] {
  const [searchParameters, setSearchParameters] = useSearchParams();

  function setValue(value: string): void {
    setSearchParameters(
      { ...Object.fromEntries(searchParameters), [name]: value },
      { replace: true, preventScrollReset: true },
    );
  }

  return [searchParameters.get(name), setValue];
}
