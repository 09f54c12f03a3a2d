import { Upload } from "lucide-react";
import type { ReactElement } from "react";
import { ButtonLink } from "../../ui/Button";

export function ImportLink({ kind }: { kind: "people" | "projects" | "holidays" }): ReactElement {
  return (
    <ButtonLink to={`/imports?kind=${kind}`} variant="secondary" icon={Upload}>
      Import
    </ButtonLink>
  );
}
