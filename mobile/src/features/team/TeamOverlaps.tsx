import type { LeaveRequest } from "@hourtide/domain";
import type { ReactNode } from "react";
import { Banner, Section } from "../../ui";
import { AbsenceCard } from "./AbsenceCard";
import { LoadingState } from "./LoadingState";
import type { Member } from "./useMember";
import { useTeamOverlaps } from "./useTeamAbsences";

export function TeamOverlaps({
  owner,
  request,
}: {
  owner: Member;
  request: LeaveRequest;
}): ReactNode {
  const { data: overlaps, error } = useTeamOverlaps(owner, request);
  return (
    <Section title="Who else is away">
      {!overlaps && <LoadingState error={error} rowCount={1} />}
      {overlaps?.length === 0 && (
        <Banner tone="success" message="Nobody else on your team is away." />
      )}
      {overlaps?.map((overlap) => (
        <AbsenceCard key={overlap.request.id} owner={overlap.person} request={overlap.request} />
      ))}
    </Section>
  );
}
