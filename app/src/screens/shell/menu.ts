import type { IconName } from '../../components/Icon';
import type { Params, RouteName } from '../../navigation/routes';

type PlainRoute = { [Name in RouteName]: undefined extends Params[Name] ? Name : never }[RouteName];

export interface MenuItem {
  route: PlainRoute;
  icon: IconName;
  label: string;
  masterOnly?: boolean;
  teamOnly?: boolean;
  /** Left out while the records are open with no session. */
  needsSession?: boolean;
}

export const menu: readonly { title: string; items: readonly MenuItem[] }[] = [
  {
    title: 'Work',
    items: [
      { route: 'Approvals', icon: 'fact-check', label: 'Approval queue', masterOnly: true, teamOnly: true },
      { route: 'Due', icon: 'event-repeat', label: 'Due visits' },
      { route: 'CalendarConnection', icon: 'calendar-month', label: 'Calendar', needsSession: true },
      { route: 'LabelPrinter', icon: 'print', label: 'Label printer' },
    ],
  },
  {
    title: 'Company',
    items: [
      { route: 'CompanyDetails', icon: 'business', label: 'Company details', masterOnly: true },
      { route: 'Branding', icon: 'palette', label: 'Branding', masterOnly: true },
      { route: 'Numbering', icon: 'tag', label: 'Certificate numbers', masterOnly: true },
      { route: 'EmailTemplate', icon: 'mail', label: 'Email template', masterOnly: true },
      { route: 'Team', icon: 'group-add', label: 'Team and invites', masterOnly: true, needsSession: true },
      { route: 'Plan', icon: 'workspace-premium', label: 'Plan and trial', needsSession: true },
    ],
  },
  {
    title: 'Your data',
    items: [
      { route: 'Backup', icon: 'backup', label: 'Backup and restore' },
      { route: 'ExportCertificates', icon: 'folder-zip', label: 'Export certificates' },
      { route: 'ImportCustomers', icon: 'upload-file', label: 'Import customers', needsSession: true },
      { route: 'NeedsAttention', icon: 'sync-problem', label: 'Needs attention', needsSession: true },
    ],
  },
  {
    title: 'Account',
    items: [
      { route: 'RecoveryCode', icon: 'key', label: 'Recovery code' },
      { route: 'Devices', icon: 'devices', label: 'Signed-in devices', needsSession: true },
      { route: 'Privacy', icon: 'privacy-tip', label: 'Privacy' },
      { route: 'DeleteAccount', icon: 'delete-forever', label: 'Delete account', needsSession: true },
    ],
  },
];
