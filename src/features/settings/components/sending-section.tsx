import { Card, Divider, SectionHeader, Text } from '@/components/ui';
import { formatDuration } from '@/lib/dates';
import {
  MAX_LEAD_DAYS,
  MAX_SEND_DELAY_SEC,
  MIN_LEAD_DAYS,
  MIN_SEND_DELAY_SEC,
} from '@rules/limits';

import { useSendingSetting } from '../use-sending-setting';
import { StepperRow } from './stepper-row';

const EXAMPLE_RECIPIENT_COUNT = 30;

export function SendingSection() {
  const sendDelay = useSendingSetting('sendDelaySec');
  const leadDays = useSendingSetting('defaultLeadDays');
  const exampleDuration = formatDuration((EXAMPLE_RECIPIENT_COUNT - 1) * sendDelay.value);

  return (
    <>
      <SectionHeader title="Sending" />
      <Card>
        <StepperRow
          icon="timer-outline"
          tone="secondary"
          title="Delay between texts"
          subtitle={`${EXAMPLE_RECIPIENT_COUNT} people take ${exampleDuration}`}
          valueText={`${sendDelay.value} s`}
          min={MIN_SEND_DELAY_SEC}
          max={MAX_SEND_DELAY_SEC}
          {...sendDelay}
        />
        <Divider />
        <StepperRow
          icon="flag-outline"
          tone="warning"
          title="Days before deadline"
          subtitle="For suggested dates"
          valueText={String(leadDays.value)}
          min={MIN_LEAD_DAYS}
          max={MAX_LEAD_DAYS}
          {...leadDays}
        />
      </Card>
      <Text variant="caption" color="muted" className="px-0.5 pt-2">
        Some carriers block texts that are sent too quickly.
      </Text>
    </>
  );
}
