import { at } from '../../server/src/testing/client';
import { expect } from '../fixtures';
import { auditHome, auditMonths, auditSchedule } from './audits';
import { pounds } from './ledger';
import { handsOn } from './phone';
import { addClass, confirmClasses, openClass, reprice } from './routines';

const HOLIDAY = ['2027-08-09', '2027-08-22'];
const WORKSHOP_DAY = '2027-09-18';

/** Opens her public page on a client's own phone. */
async function visit({ page, server, ledger }, routine) {
  const context = await page.context().browser().newContext();
  await context.clock.setSystemTime(at(ledger.now));
  const client = handsOn(await context.newPage());
  await client.page.goto(`${server.url}/@nia`);
  await routine(client);
  await context.close();
}

async function payAs(client, { ledger }, name, pence) {
  await client.fill({ 'Your name': name, 'Your e-mail': `${name.split(' ')[0]}@example.test` });
  await client.press('Continue to pay');
  await client.press(`Pay ${pounds(pence)}`);
  await client.sees('You are booked');
  ledger.receive(name, pence);
}

export async function takeABooking(phone) {
  const { press, ledger } = phone;
  await phone.openTab('More');
  await press(/profile/i);
  await phone.fill({ Handle: 'nia', 'Session price': '60' });
  await phone.page.getByRole('switch', { name: 'Published' }).click();
  await press('Add hours');
  await phone.submit('Save profile');
  await press('Back');
  await visit(phone, async (client) => {
    await client.press('Book session');
    await client.choose('Mon 19 Jul');
    await client.choose('09:00');
    await payAs(client, phone, 'Cleo Lee', 6000);
  });
  const booked = { type: 'Private', payer: 'Cleo Lee', pence: 6000, isPrepaid: true };
  ledger.add({ ...booked, day: '2027-07-19', time: '09:00' });
  await phone.wake('2027-07-12 21:00');
  await auditHome(phone);
  await auditMonths(phone);
}

export async function takeAFortnightOff(phone) {
  const { press, ledger } = phone;
  const { count, total } = ledger.figures(HOLIDAY);
  await phone.openTab('Schedule');
  await press('Time off');
  await phone.pickDay(HOLIDAY[0]);
  await phone.pickDay(HOLIDAY[1]);
  await phone.sees(pounds(total));
  await phone.submit(`Cancel ${count} classes`);
  for (const lesson of ledger.held(HOLIDAY)) lesson.isCancelled = true;
  await phone.wake('2027-08-11 12:00');
  await auditHome(phone);
  await auditMonths(phone);
}

export async function sellOutAWorkshop(phone) {
  const { page, press, ledger } = phone;
  await phone.openTab('More');
  await press(/^Events/);
  await press('Add event');
  await press(/^Date/);
  await phone.pickDay(WORKSHOP_DAY);
  await phone.fill({
    Title: 'Breath workshop',
    Start: '14',
    End: '16',
    Capacity: '2',
    'Ticket price': '27.50',
  });
  await press('Save event');
  await phone.submit('Publish');
  await visit(phone, async (client) => {
    for (const name of ['Bo Kim', 'Di Moss']) {
      await client.press('Book a seat');
      await payAs(client, phone, name, 2750);
      await client.page.goto(`${phone.server.url}/@nia`);
    }
    await client.sees('Sold out');
  });

  await phone.wake('2027-09-10 08:30');
  await phone.figure('Di Moss').getByRole('button', { name: 'Refund' }).click();
  await phone.submit('Cancel and refund');
  await expect(page.getByRole('group', { name: /1 of 2 booked/ })).toBeVisible();
  ledger.receive('Di Moss', -2750);
  ledger.otherIncome.push({ day: WORKSHOP_DAY, pence: 2750 });
  await press('Back');
  await press('Back');
}

export async function loseTheSignal(phone) {
  const { page, press, ledger } = phone;
  await auditMonths(phone);
  await page.context().setOffline((phone.isOffline = true));
  await phone.wake('2027-09-14 10:30');
  await confirmClasses(phone);
  const cover = { type: 'Cover', payer: 'Harbour', title: 'Stretch', time: '16:00', minutes: 45 };
  await addClass(phone, { ...cover, day: ledger.today });
  const calledOff = ledger.find('Aqua', ledger.today);
  await openClass(phone, calledOff);
  await press('Cancel class');
  await phone.choose('Half');
  await phone.submit('Mark cancelled');
  await press('Back');
  Object.assign(calledOff, { isCancelled: true, fee: 2125 });
  ledger.otherIncome.push({ day: calledOff.day, pence: 2125 });
  await phone.wake('2027-09-14 20:00');
  await confirmClasses(phone);
  await auditHome(phone);
  await auditMonths(phone);

  await page.context().setOffline((phone.isOffline = false));
  reprice(phone, 'Pulse');
  await expect(page.getByText(/Offline|Syncing|attention/)).toHaveCount(0);
  await page.reload();
  await auditMonths(phone);
  await auditSchedule(phone);
}
