import { isEmailAddress } from '../../text/email';
import { inNorthernIreland } from '../fgas/region';
import { choice, plain, setting, text, when, type Section } from '../fields';
import { TYPE_LABELS } from '../state';
import type { Certificate } from '../records';

export const regionInDoubt = ({ region, address }: Certificate['site']): boolean =>
  region === 'GB' && inNorthernIreland(address);

export function visitSection(): Section {
  const fields = [
    plain('date', 'visitDate', 'Visit date', { required: true }),
    choice('type', 'Certificate type', TYPE_LABELS, { clearable: false, more: true }),
  ];
  return { title: 'Visit', groups: [{ key: 'visit', fields, moreLabel: 'Change the certificate type' }] };
}

export function jobSection(): Section {
  const fields = [
    text('job.project', 'Project', 'name', { more: true }),
    text('job.orderNo', 'Order number', 'code', { more: true }),
  ];
  return { title: 'Job', groups: [{ key: 'job', fields, moreLabel: 'Project and order number' }] };
}

export function customerSection({ customer }: Certificate): Section {
  const email = customer.email.trim();
  const fields = [
    text('customer.name', 'Customer name', 'name', { required: true }),
    text('customer.email', 'Email', 'email', {
      ask: email !== '' && !isEmailAddress(email) && 'This does not look like an email address',
    }),
    text('customer.phone', 'Phone', 'phone'),
  ];
  return { title: 'Customer', groups: [{ key: 'customer', fields }] };
}

export function siteSection({ site }: Certificate): Section {
  const fields = [
    text('site.address', 'Site address', 'long'),
    choice(
      'site.region',
      'Region',
      { GB: 'Great Britain', NI: 'Northern Ireland' },
      {
        clearable: false,
        ask: regionInDoubt(site) && 'This address is in Northern Ireland, where the rules differ',
      },
    ),
  ];
  return { title: 'Site', groups: [{ key: 'site', fields }] };
}

export function decommissioningSection({ decommissioned, gasLines }: Certificate): Section {
  const disposal = text('decommissioned.disposal', 'How the gas was recovered and disposed of', 'long', {
    required: true,
  });
  const recovered = gasLines.some((line) => line.direction === 'recovered');
  return {
    title: 'Decommissioning',
    groups: [
      decommissioned
        ? {
            key: 'decommissioned',
            title: 'Taken out of service',
            fields: [disposal],
            remove: setting('Keep the unit in service', 'decommissioned', null),
          }
        : {
            key: 'inService',
            fields: [],
            adds: [setting('The unit was decommissioned', 'decommissioned', { disposal: '' })],
          },
    ],
    warnings: when(decommissioned && !recovered, 'No recovered gas is recorded for this decommissioning.'),
  };
}

export function nextServiceSection({ visitDate, nextServiceDate, decommissioned }: Certificate): Section {
  const early = visitDate !== null && nextServiceDate !== null && nextServiceDate <= visitDate;
  const date = plain('date', 'nextServiceDate', 'Next service', { problem: early && 'Must be after the visit date' });
  return { title: 'Next service', groups: [{ key: 'nextService', fields: when(!decommissioned, date) }] };
}
