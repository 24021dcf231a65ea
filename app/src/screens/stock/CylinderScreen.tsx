import { formatKg, formatTonnes } from '@hvac/core/certificates/fgas/format';
import { tonnesHeld } from '@hvac/core/stock/levels';
import type { GasMovement } from '@hvac/core/stock/records';
import { CYLINDER_USES } from '@hvac/core/stock/labels';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FetchingNotice } from '../../components/FetchingNotice';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { ActionTile } from '../../components/Tiles';
import type { CylinderRow } from '../../data/stock/ledger';
import { useParams } from '../../navigation/useNav';
import { useReadOnly } from '../../store/team/readOnly';
import { deleteCylinder, useCylinder, voidMovement } from '../../store/stock/stock';
import { EditCylinderForm } from './CylinderForm';
import { FigureCard } from './FigureCard';
import { GAS_ACTIONS, GasMovementForm } from './GasMovementForm';
import { ENTRY_ICONS, MovementTimeline } from './MovementTimeline';
import { RecordExport } from './RecordExport';

type Kind = GasMovement['kind'];

function actionsFor({ use, returned }: CylinderRow): Kind[] {
  if (returned) return ['received'];
  return ['weighed', 'added', use === 'recovery' ? 'recovered' : 'received', 'returned'];
}

function Contents({ cylinder }: { cylinder: CylinderRow }): ReactElement {
  const { gas, use, grams, maxGrams, returned } = cylinder;
  const tonnes = tonnesHeld(cylinder);
  return (
    <FigureCard
      title={`${gas} · ${CYLINDER_USES[use]}`}
      icon="propane-tank"
      figures={[
        { label: returned ? 'Returned' : use === 'recovery' ? 'Held' : 'Remaining', value: formatKg(grams) },
        ...(maxGrams === null ? [] : [{ label: 'Maximum', value: formatKg(maxGrams) }]),
        ...(tonnes === null ? [] : [{ label: 'CO₂ equivalent', value: `${formatTonnes(tonnes)} t` }]),
      ]}
    />
  );
}

export default function CylinderScreen(): ReactElement {
  const { id } = useParams('Cylinder');
  const [form, open] = useState<Kind | 'edit' | null>(null);
  const live = useCylinder(id);
  const editable = !useReadOnly() && Boolean(live.data);

  return (
    <Screen
      title={live.data ? `Cylinder ${live.data.cylinderNo}` : 'Cylinder'}
      actions={editable && <IconButton icon="edit" label="Edit cylinder" onPress={() => open('edit')} />}
    >
      <Loaded live={live} what="cylinder">
        {(cylinder) => (
          <>
            <FetchingNotice>This balance is incomplete until they are all here.</FetchingNotice>
            <Contents cylinder={cylinder} />
            {cylinder.grams < 0 && (
              <Notice tone="danger" title={`Shortfall of ${formatKg(-cylinder.grams)}`}>
                More gas has been entered than this cylinder held. Check the movements below, or weigh it in.
              </Notice>
            )}
            {cylinder.twinned && (
              <Notice tone="warning" title="Another cylinder in stock has this number">
                Renumber one of them. If they are the same cylinder, weigh in this one and return the other as empty.
              </Notice>
            )}
            {editable && (
              <Row wrap>
                {actionsFor(cylinder).map((kind) => (
                  <ActionTile
                    key={kind}
                    icon={ENTRY_ICONS[kind]}
                    label={GAS_ACTIONS[kind].title}
                    onPress={() => open(kind)}
                  />
                ))}
              </Row>
            )}
            <MovementTimeline
              movements={cylinder.movements}
              format={formatKg}
              onVoid={editable ? voidMovement : undefined}
            />
            <RecordExport record="statement" id={id} />
            {!cylinder.used && (
              <DeleteButton
                what="cylinder"
                message="No gas has been used from it."
                onDelete={() => deleteCylinder(id)}
              />
            )}
            {form === 'edit' && <EditCylinderForm cylinder={cylinder} onClose={() => open(null)} />}
            {form && form !== 'edit' && <GasMovementForm cylinder={cylinder} kind={form} onClose={() => open(null)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
