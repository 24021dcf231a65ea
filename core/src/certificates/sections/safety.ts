import { choice, figure, plain, text, when, type Group, type Section } from '../fields';
import type { Certificate } from '../records';
import { flammableNotice, MEASURES, roomOf, safetyNotices, type Measure } from '../safety';

export function safetySection(certificate: Certificate): Section {
  const { pipework } = certificate;
  const room = roomOf(certificate);
  const roomGiven = pipework.smallestRoomM2 !== null || pipework.mounting !== null;
  const hazard = safetyNotices(certificate).find(({ kind }) => kind !== 'flammable');
  const flammable = flammableNotice(certificate);
  const measures = Object.keys(MEASURES) as Measure[];
  const roomSize: Group = {
    key: 'room',
    moreLabel: 'Check the room size',
    fields: [
      figure('pipework.smallestRoomM2', 'Smallest room', 'squareMetres', { more: true, usual: [1, 5000] }),
      figure('pipework.roomHeightM', 'Room height', 'metres', { more: true, usual: [1.8, 20] }),
      choice('pipework.mounting', 'Mounting', { floor: 'Floor', wall: 'Wall', ceiling: 'Ceiling' }, { more: true }),
    ],
    worked:
      room && roomGiven
        ? [
            {
              label: 'Room size (advice only)',
              value: room.fits === null ? 'Not checked' : room.fits ? 'Large enough' : 'Too small',
              working: [room.message],
              alert: room.fits === false,
            },
          ]
        : [],
  };
  const more = !hazard;
  const taken: Group = {
    key: 'measures',
    title: 'Safety measures',
    moreLabel: 'Safety measures or an enclosed space',
    fields: [
      ...measures.map((measure) => plain('flag', `safety.${measure}`, MEASURES[measure], { more })),
      text('safety.note', 'Other measure', 'text', { more }),
      plain('flag', 'safety.enclosed', 'Outdoor unit in an enclosed space', { more }),
    ],
  };
  return {
    title: 'Safety',
    groups: [roomSize, taken],
    warnings: [
      ...when(hazard?.contradictsPass, `${hazard?.title}. Record the measure taken.`),
      ...when(room && !roomGiven && room.fits === null, room?.message ?? ''),
      ...when(flammable, `${flammable?.title}. ${flammable?.detail}`),
    ],
  };
}
