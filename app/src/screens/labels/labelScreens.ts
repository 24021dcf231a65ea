// One chunk for both: what two chunks share is moved into start-up JavaScript.
export { LabelPrinterScreen } from './LabelPrinterScreen';
export { PrintLabelScreen } from './PrintLabelScreen';
