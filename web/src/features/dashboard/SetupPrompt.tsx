import type { ReactElement } from "react";
import { useRecords } from "../../hooks/companyData";
import { ButtonLink } from "../../ui/Button";
import { Section } from "../../ui/Section";

/** Shown until the company has both staff and a project. */
export function SetupPrompt(): ReactElement | null {
  const hasStaff = useRecords("memberships").length > 1;
  const hasProjects = useRecords("projects").length > 0;
  if (hasStaff && hasProjects) return null;
  return (
    <Section
      title="Finish setting up"
      description="People can log hours on their phones once they are invited and have a project to log them on."
    >
      <div className="flex flex-wrap gap-2 max-sm:*:grow">
        {!hasStaff && <ButtonLink to="/people">Add your staff</ButtonLink>}
        {!hasProjects && (
          <ButtonLink to="/projects" variant={hasStaff ? "primary" : "soft"}>
            Add a project
          </ButtonLink>
        )}
        <ButtonLink to="/imports" variant="secondary">
          Import from files
        </ButtonLink>
      </div>
    </Section>
  );
}
