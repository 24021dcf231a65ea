import { PARTS, placeText, type Part, type Place } from '@hvac/core/customers/details';
import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { EmptyState, Loaded } from '../../components/States';
import { SearchField } from '../../components/TextField';
import { askToMerge, askToMove, usePlaces, type Subject } from '../../store/customers/repairs';
import { dotted } from './dotted';

export const PART_ICONS: Record<Part, IconName> = { customer: 'person', site: 'place', unit: 'ac-unit' };

interface Props {
  subject: Subject;
  action: 'merge' | 'move';
  onClose(): void;
}

/** Chooses the record to merge with, or to move to. */
export function PlacePicker({ subject, action, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const wanted = action === 'merge' ? subject.part : subject.part === 'unit' ? 'site' : 'customer';
  const parents = PARTS.slice(0, PARTS.indexOf(wanted));
  const ask = action === 'merge' ? askToMerge : askToMove;
  const detail = (place: Place): string =>
    placeText(place, parents) || dotted(place.customer?.body.phone, place.customer?.body.email);

  return (
    <Sheet title={`${action === 'merge' ? 'Merge with' : 'Move to'} which ${wanted}?`} onClose={onClose}>
      <SearchField label={`Search for a ${wanted}`} value={text} onChangeText={setText} />
      <Loaded live={usePlaces(wanted, text, subject)}>
        {(places) =>
          places.length === 0 ? (
            <EmptyState
              icon="search-off"
              title={`No other ${wanted} found`}
              message={`Try other words, or add the ${wanted} first.`}
            />
          ) : (
            <MenuGroup>
              {places.map((place) => (
                <MenuRow
                  key={place[wanted]?.id}
                  icon={PART_ICONS[wanted]}
                  label={placeText(place, [wanted])}
                  detail={detail(place)}
                  onPress={async () => (await ask(subject, place)) && onClose()}
                />
              ))}
            </MenuGroup>
          )
        }
      </Loaded>
    </Sheet>
  );
}
