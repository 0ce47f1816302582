export { tallyOf } from '@classbook/core/calendar/tally';
