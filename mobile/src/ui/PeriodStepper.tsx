import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { IconButton } from "./IconButton";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { useLiveRegion } from "./useAnnouncement";

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  /** Completes the button labels, as in "Previous month". */
  unit?: string;
  onStep: (direction: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
}

export function PeriodStepper({
  title,
  subtitle,
  unit = "period",
  onStep,
  hasPrevious = true,
  hasNext = true,
}: PeriodStepperProps): ReactNode {
  useLiveRegion(title);
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="outline"
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Stack fill gap="xxs" aria-live="polite">
        <Text role="heading" aria-level={2} variant="subheading" centered>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" centered>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="outline"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
