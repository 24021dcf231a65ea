export { monthsAfter } from './calendar/dates';
export { readCustomerCsv } from './csv/customers';
export { expectedStandingBar } from './fgas/pressure';
export { saturationC } from './fgas/saturation';
export { fgasStatus } from './fgas/status';
export { planReminders } from './reminders/plan';
export { parseReading } from './certificate/reading';
export { parsePlate } from './plate/parse';
