export { monthsAfter } from './calendar/dates';
