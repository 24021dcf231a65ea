import { titleOf, type Part } from '@hvac/core/customers/details';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { useNav } from '../../navigation/useNav';
import { askToErase, removal } from '../../store/customers/records';
import { askToSeparate, undoReplacement, useFormerRecords, type Subject } from '../../store/customers/repairs';
import { PlacePicker } from './PlacePicker';

const DELETING: Record<Part, string> = {
  customer: 'Their sites, units and job folders are deleted too, on every device.',
  site: 'Its units are deleted too.',
  unit: 'Its QR label will stop working.',
};

type Showing = 'menu' | 'merge' | 'move' | null;

interface Props extends Subject {
  /** Tells it from others on the screen. */
  name?: string;
  replaced?: boolean;
}

function Actions({ part, id, replaced, show }: Props & { show(next: Showing): void }): ReactElement {
  const nav = useNav();
  const former = useFormerRecords({ part, id });
  const close = (): void => show(null);

  function replace(): void {
    close();
    nav.go('NewUnit', { replaces: id });
  }

  function deleted(): void {
    close();
    if (part !== 'site') nav.back();
  }

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="merge-type"
          label="Merge"
          detail={`The same ${part} is on record twice`}
          onPress={() => show('merge')}
        />
        {part !== 'customer' && (
          <MenuRow
            icon="drive-file-move"
            label="Move"
            detail={part === 'site' ? 'To another customer' : 'To another site or customer'}
            onPress={() => show('move')}
          />
        )}
        {part === 'unit' && !replaced && (
          <MenuRow icon="swap-horiz" label="Replace" detail="A new unit has taken its place" onPress={replace} />
        )}
        {replaced && (
          <MenuRow icon="undo" label="It was not replaced" onPress={() => undoReplacement(id).then(close)} />
        )}
        {former.map((record) => (
          <MenuRow
            key={record.id}
            icon="call-split"
            label="Undo a merge"
            detail={titleOf(part, record.body)}
            onPress={() => askToSeparate({ part, id: record.id })}
          />
        ))}
        {part === 'customer' && (
          <MenuRow icon="person-off" label="Erase contact details" onPress={() => askToErase(id).then(close)} />
        )}
      </MenuGroup>
      <DeleteButton {...removal(part, id)} message={DELETING[part]} onDeleted={deleted} />
    </>
  );
}

/** What is seldom done to a customer, site or unit. */
export function RecordMenu(props: Props): ReactElement {
  const { part, id, name = `this ${part}` } = props;
  const [showing, show] = useState<Showing>(null);
  const close = (): void => show(null);
  return (
    <>
      <IconButton icon="more-vert" label={`More for ${name}`} onPress={() => show('menu')} />
      {showing === 'menu' && (
        <Sheet title={`This ${part}`} onClose={close}>
          <Actions {...props} show={show} />
        </Sheet>
      )}
      {(showing === 'merge' || showing === 'move') && (
        <PlacePicker subject={{ part, id }} action={showing} onClose={close} />
      )}
    </>
  );
}
