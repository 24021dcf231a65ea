import type { Id } from '@hvac/core/records/common';
import type { StatusFilter } from '../data/certificates/list';

/** Carries a type and no value, so that one list gives both the names and their params. */
const takes = <P = undefined>(): P => undefined as P;

/** Params travel in the browser's address, so each is a string, or `ids`, a list of them. */
const routes = {
  Home: takes(),
  More: takes(),
  NeedsAttention: takes(),

  Certificates: takes<{ filter?: StatusFilter } | undefined>(),
  CertificateDetail: takes<{ id: Id }>(),
  NewCertificate: takes<{ unitId?: Id; jobId?: Id } | undefined>(),
  Editor: takes<{ id: Id; step?: string }>(),
  Approvals: takes(),

  Customers: takes(),
  Customer: takes<{ id: Id }>(),
  Unit: takes<{ id: Id }>(),
  NewUnit: takes<{ siteId: Id } | { replaces: Id }>(),
  EditUnit: takes<{ id: Id }>(),
  Job: takes<{ id: Id }>(),
  ImportCustomers: takes(),

  Due: takes<{ date?: string } | undefined>(),
  CalendarConnection: takes(),

  Preview: takes<{ id: Id }>(),
  EmailCertificates: takes<{ ids: Id[]; recordId?: Id }>(),
  ExportCertificates: takes<{ ids?: Id[] } | undefined>(),
  Branding: takes(),
  EmailTemplate: takes(),

  Messages: takes(),
  Thread: takes<{ id: Id }>(),
  NewChat: takes(),
  NewGroup: takes(),

  Stock: takes(),
  StockItem: takes<{ id: Id }>(),
  Cylinder: takes<{ id: Id }>(),

  ScanQr: takes(),
  PrintLabel: takes<{ unitId: Id; certificateId?: Id }>(),
  LabelPrinter: takes(),

  Team: takes(),
  Plan: takes(),
  Numbering: takes(),
  CompanyDetails: takes(),
  Profile: takes(),
  ConfirmCompany: takes(),

  Backup: takes(),
  Privacy: takes(),
  Devices: takes(),
  RecoveryCode: takes(),
  DeleteAccount: takes(),
};

export type Params = typeof routes;
export type RouteName = keyof Params;

export const routeNames = Object.keys(routes) as RouteName[];
