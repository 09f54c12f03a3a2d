import type { ReactElement } from "react";
import { useRecords } from "../../hooks/companyData";
import { ButtonLink } from "../../ui/Button";
import { Section } from "../../ui/Section";

/** Shown until the company has staff, a project and a leave type. */
export function SetupPrompt(): ReactElement | null {
  const remainingSteps = [
    { label: "Add your staff", path: "/people", isDone: useRecords("memberships").length > 1 },
    { label: "Add a project", path: "/projects", isDone: useRecords("projects").length > 0 },
    {
      label: "Add a leave type",
      path: "/leave-types",
      isDone: useRecords("leaveTypes").length > 0,
    },
  ].filter(({ isDone }) => !isDone);
  if (remainingSteps.length === 0) return null;
  return (
    <Section
      title="Finish setting up"
      description="Your staff need a project to log hours on, and a leave type to request time off."
    >
      <div className="flex flex-wrap gap-2 max-sm:*:grow">
        {remainingSteps.map(({ label, path }, index) => (
          <ButtonLink key={path} to={path} variant={index === 0 ? "primary" : "soft"}>
            {label}
          </ButtonLink>
        ))}
        <ButtonLink to="/imports" variant="secondary">
          Import from files
        </ButtonLink>
      </div>
    </Section>
  );
}
