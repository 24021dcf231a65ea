import type { ComponentType } from 'react';
import { deferred } from '../components/deferred';
import { onDemand } from '../onDemand';
import BackupScreen from '../screens/account/BackupScreen';
import DeleteAccountScreen from '../screens/account/DeleteAccountScreen';
import DevicesScreen from '../screens/account/DevicesScreen';
import PrivacyScreen from '../screens/account/PrivacyScreen';
import RecoveryCodeScreen from '../screens/account/RecoveryCodeScreen';
import ApprovalsScreen from '../screens/certificates/ApprovalsScreen';
import CertificateDetailScreen from '../screens/certificates/CertificateDetailScreen';
import CertificatesScreen from '../screens/certificates/CertificatesScreen';
import EditorScreen from '../screens/certificates/editor/EditorScreen';
import NewCertificateScreen from '../screens/certificates/editor/NewCertificateScreen';
import CustomerScreen from '../screens/customers/CustomerScreen';
import CustomersScreen from '../screens/customers/CustomersScreen';
import EditUnitScreen from '../screens/customers/EditUnitScreen';
import NewUnitScreen from '../screens/customers/NewUnitScreen';
import UnitScreen from '../screens/customers/UnitScreen';
import BrandingScreen from '../screens/documents/BrandingScreen';
import EmailScreen from '../screens/documents/EmailScreen';
import EmailTemplateScreen from '../screens/documents/EmailTemplateScreen';
import ExportScreen from '../screens/documents/ExportScreen';
import PreviewScreen from '../screens/documents/PreviewScreen';
import JobScreen from '../screens/jobs/JobScreen';
import LabelPrinterScreen from '../screens/labels/LabelPrinterScreen';
import PrintLabelScreen from '../screens/labels/PrintLabelScreen';
import ScanQrScreen from '../screens/labels/ScanQrScreen';
import MessagesScreen from '../screens/messages/MessagesScreen';
import NewChatScreen from '../screens/messages/NewChatScreen';
import NewGroupScreen from '../screens/messages/NewGroupScreen';
import CalendarScreen from '../screens/reminders/CalendarScreen';
import DueScreen from '../screens/reminders/DueScreen';
import MoreScreen from '../screens/shell/MoreScreen';
import NeedsAttentionScreen from '../screens/shell/NeedsAttentionScreen';
import CylinderScreen from '../screens/stock/CylinderScreen';
import StockItemScreen from '../screens/stock/StockItemScreen';
import StockScreen from '../screens/stock/StockScreen';
import CompanyDetailsScreen from '../screens/team/CompanyDetailsScreen';
import ConfirmCompanyScreen from '../screens/team/ConfirmCompanyScreen';
import NumberingScreen from '../screens/team/NumberingScreen';
import PlanScreen from '../screens/team/PlanScreen';
import ProfileScreen from '../screens/team/ProfileScreen';
import TeamScreen from '../screens/team/TeamScreen';
import type { RouteName } from './routes';

// Each of these brings large libraries that no other screen needs: gestures and animation, and text encodings.
const thread = onDemand(() => import('../screens/messages/ThreadScreen'));
const importing = onDemand(() => import('../screens/imports/ImportScreen'));

/** Every screen but Home, which is part of start-up. They load together, so what they share stays out of it. */
export const screens: Record<Exclude<RouteName, 'Home'>, ComponentType> = {
  More: MoreScreen,
  NeedsAttention: NeedsAttentionScreen,

  Certificates: CertificatesScreen,
  CertificateDetail: CertificateDetailScreen,
  NewCertificate: NewCertificateScreen,
  Editor: EditorScreen,
  Approvals: ApprovalsScreen,

  Customers: CustomersScreen,
  Customer: CustomerScreen,
  Unit: UnitScreen,
  NewUnit: NewUnitScreen,
  EditUnit: EditUnitScreen,
  Job: JobScreen,
  ImportCustomers: deferred(importing, (code) => code.default),

  Due: DueScreen,
  CalendarConnection: CalendarScreen,

  Preview: PreviewScreen,
  EmailCertificates: EmailScreen,
  ExportCertificates: ExportScreen,
  Branding: BrandingScreen,
  EmailTemplate: EmailTemplateScreen,

  Messages: MessagesScreen,
  Thread: deferred(thread, (code) => code.default),
  NewChat: NewChatScreen,
  NewGroup: NewGroupScreen,

  Stock: StockScreen,
  StockItem: StockItemScreen,
  Cylinder: CylinderScreen,

  ScanQr: ScanQrScreen,
  PrintLabel: PrintLabelScreen,
  LabelPrinter: LabelPrinterScreen,

  Team: TeamScreen,
  Plan: PlanScreen,
  Numbering: NumberingScreen,
  CompanyDetails: CompanyDetailsScreen,
  Profile: ProfileScreen,
  ConfirmCompany: ConfirmCompanyScreen,

  Backup: BackupScreen,
  Privacy: PrivacyScreen,
  Devices: DevicesScreen,
  RecoveryCode: RecoveryCodeScreen,
  DeleteAccount: DeleteAccountScreen,
};
