import { formatHours, sumHoursBy, sumHundredths, type HoursTotal } from "@hourtide/domain";
import type { LocalEntry } from "@hourtide/sync";
import { spacing } from "@hourtide/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useRecordsById } from "../../store";
import { Card, ProgressBar, Row, Section, Stack, Text, useIsLargeText } from "../../ui";
import { useProjectNames } from "../entries/projectHooks";
import { useProjectColor } from "../entries/useProjectColor";

/** Totals by project and by account, largest first. */
export function Breakdowns({ entries }: { entries: readonly LocalEntry[] }): ReactNode {
  const projectsById = useRecordsById("projects");
  const accountsById = useRecordsById("accounts");
  const rangeHundredths = sumHundredths(entries);
  const projectTotals = sumHoursBy(entries, ({ projectId }) => projectId);
  const accountTotals = sumHoursBy(
    projectTotals,
    ({ key }) => projectsById.get(key)?.accountId ?? "",
  );
  return (
    <>
      <BreakdownList title="By project">
        {projectTotals.map((total) => (
          <ProjectShareRow key={total.key} total={total} rangeHundredths={rangeHundredths} />
        ))}
      </BreakdownList>
      <BreakdownList title="By account">
        {accountTotals.map((total) => (
          <ShareRow
            key={total.key}
            name={accountsById.get(total.key)?.name ?? "Unknown account"}
            total={total}
            rangeHundredths={rangeHundredths}
          />
        ))}
      </BreakdownList>
    </>
  );
}

function BreakdownList({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card role="list" aria-label={title} style={styles.list}>
        {children}
      </Card>
    </Section>
  );
}

interface ShareProps {
  total: HoursTotal;
  rangeHundredths: number;
}

function ProjectShareRow(props: ShareProps): ReactNode {
  const { projectName = "Unknown project", accountName } = useProjectNames(props.total.key);
  const color = useProjectColor(props.total.key);
  return <ShareRow {...props} name={projectName} description={accountName} color={color} />;
}

interface ShareRowProps extends ShareProps {
  name: string;
  description?: string;
  color?: string;
}

function ShareRow({ name, description, color, total, rangeHundredths }: ShareRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Stack role="listitem">
      <Row wrap={isLargeText}>
        <Stack fill gap="xxs" style={isLargeText && styles.fullWidth}>
          <Text variant="bodyStrong">{name}</Text>
          {description ? (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {description}
            </Text>
          ) : null}
        </Stack>
        <Text variant="bodyStrong" tabular>
          {formatHours(total.hundredths)}
        </Text>
      </Row>
      <ProgressBar
        label="Share of the total"
        value={total.hundredths}
        max={rangeHundredths}
        color={color}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, fullWidth: { minWidth: "100%" } });
