import { Card, Icon, Touchable } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { formatPhoneNumber } from '@/lib/phone-numbers';

import type { Person } from '../person';
import { PersonRowLayout } from '../person-row';

type TypedNumberRowProps = { phoneE164: string; onAdd: (person: Person) => void };

export function TypedNumberRow({ phoneE164, onAdd }: TypedNumberRowProps) {
  const number = formatPhoneNumber(phoneE164, useProfile().region);

  return (
    <Card className="mt-1 mb-2">
      <Touchable aria-label={`Add ${number}`} onPress={() => onAdd({ name: '', phoneE164 })}>
        <PersonRowLayout name="" title={number} subtitle="Add this number">
          <Icon name="add-circle" size={26} color="accent" />
        </PersonRowLayout>
      </Touchable>
    </Card>
  );
}
