import { Card, Icon, Touchable } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { formatPhoneNumber } from '@/lib/phone-numbers';

import type { Person } from '../person';
import { PersonRowLayout } from '../person-row';

type TypedNumberRowProps = { person: Person; onAdd: (person: Person) => void };

export function TypedNumberRow({ person, onAdd }: TypedNumberRowProps) {
  const number = formatPhoneNumber(person.phoneE164, useProfile().region);

  return (
    <Card className="mt-1 mb-2">
      <Touchable aria-label={`Add ${number}`} onPress={() => onAdd(person)}>
        <PersonRowLayout name="" title={number} subtitle="New number">
          <Icon name="add-circle" size={26} color="accent" />
        </PersonRowLayout>
      </Touchable>
    </Card>
  );
}
