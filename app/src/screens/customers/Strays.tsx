import { placeText } from '@hvac/core/customers/details';
import { useState, type ReactElement } from 'react';
import { Section } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { useStrays, type Subject } from '../../store/customers/repairs';
import { PART_ICONS, PlacePicker } from './PlacePicker';

/** Sites and units that no customer's page can show, each with the way to give it a home. */
export function Strays(): ReactElement | null {
  const [moving, setMoving] = useState<Subject | null>(null);
  const places = useStrays();
  if (places.length === 0) return null;
  return (
    <Section title="With no customer">
      <MenuGroup>
        {places.map((place) => {
          const part = place.unit ? 'unit' : 'site';
          const id = place[part]?.id ?? '';
          const detail = `Move it to a ${place.unit ? 'site' : 'customer'}`;
          return (
            <MenuRow
              key={id}
              icon={PART_ICONS[part]}
              label={placeText(place, [part])}
              detail={detail}
              onPress={() => setMoving({ part, id })}
            />
          );
        })}
      </MenuGroup>
      {moving && <PlacePicker subject={moving} action="move" onClose={() => setMoving(null)} />}
    </Section>
  );
}
