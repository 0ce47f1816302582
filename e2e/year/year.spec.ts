import { expect, test } from '../fixtures';
import {
  auditExport,
  auditHome,
  auditMonths,
  auditOwed,
  auditPeriod,
  auditSpreadsheets,
  auditTaxYear,
} from './audits';
import { phoneOf } from './phone';
import { endMonth, recordPayments } from './routines';
import * as spring from './spring';
import * as summer from './summer';

const PROMPT_PAYERS = ['Barre Works', 'Harbour', 'Lotus', 'Pulse'];

/** Three months of routine at once. The Grand Hotel pays only when its next invoice comes. */
async function endQuarter(phone, day, paidOn) {
  await phone.wake(`${day} 06:30`);
  await recordPayments(phone, ['Grand Hotel']);
  await endMonth(phone);
  await phone.wake(`${paidOn} 20:00`);
  await recordPayments(phone, PROMPT_PAYERS);
  await auditOwed(phone);
}

async function closeTheTaxYear(phone) {
  await phone.wake('2028-04-06 00:10');
  await recordPayments(phone, ['Grand Hotel'], 100_000);
  await auditHome(phone);
  await auditMonths(phone, 13);
  await phone.choose('Year');
  await phone.tick('Use the tax year');
  await phone.press('Previous');
  await auditPeriod(phone, ['2027-04-06', '2028-04-05']);
  await phone.press(/^Tax year/);
  await auditTaxYear(phone, 2028);
  for (const year of [2027, 2026]) {
    await phone.press('Previous');
    await auditTaxYear(phone, year);
  }
  await phone.press('Back');
  await auditSpreadsheets(phone);
  await auditExport(phone);
}

test('a year on the screens agrees with her own ledger, to the penny', async ({ page, server }) => {
  test.setTimeout(600_000);
  const phone = phoneOf(page, server);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  const live = (title, routine) => test.step(title, () => routine(phone));

  await live('March: she signs up', spring.signUp);
  await live('five studios, 22 classes a week, covers and clients', spring.enterTimetable);
  await live('the clocks go forward', spring.changeTheClocks);
  await live('April: rates rise, and March is invoiced', spring.raiseRates);
  await live('a payment is mistyped on the tax year’s last day', spring.mistypePayment);
  await live('one disputed invoice is amended', spring.amendInvoice);
  await live('another is voided, and its credit moves on', spring.reissueInvoice);
  await live('May: the Grand Hotel is late', spring.chaseLatePayer);
  await live('July: the spring is paid for', async () => {
    await endQuarter(phone, '2027-07-01', '2027-07-12');
    await recordPayments(phone, ['Priya Shah']);
  });
  await live('a client books online', summer.takeABooking);
  await live('August: a fortnight off', summer.takeAFortnightOff);
  await live('September: a workshop sells out, and one is refunded', summer.sellOutAWorkshop);
  await live('a day with no signal', summer.loseTheSignal);
  await live('October', () => endQuarter(phone, '2027-10-01', '2027-10-11'));
  await live('January', () => endQuarter(phone, '2028-01-03', '2028-01-12'));
  await live('April again', () => endQuarter(phone, '2028-04-01', '2028-04-05'));
  await live('the tax year ends', closeTheTaxYear);
  expect(errors).toEqual([]);
});
