export { monthsAfter } from './dates/dates';
export { readCustomerCsv } from './imports/customers';
export { expectedStandingBar } from './certificates/fgas/pressure';
export { saturationC } from './certificates/fgas/saturation';
export { fgasStatus } from './certificates/fgas/status';
export { planReminders } from './reminders/plan';
export { parseReading } from './certificates/reading';
export { parsePlate } from './labels/plate/parse';
