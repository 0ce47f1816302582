import { lastLinkTo, PASSWORD } from '../../server/src/testing/client';
import { expect } from '../fixtures';
import { auditHome, auditMonths, auditOwed, auditPdf, auditSchedule } from './audits';
import { FIRST_DAY, STUDIOS, studioNamed, TIMETABLE, WEEKS } from './cast';
import { pounds, totalOf } from './ledger';
import {
  addClass,
  closeInvoice,
  confirmClasses,
  endMonth,
  openClass,
  openInvoice,
  recordPayments,
  reprice,
} from './routines';

const ADDRESS = 'nia@example.test';

export async function signUp(phone) {
  const { page, press, fill, server } = phone;
  await phone.wake(`${FIRST_DAY} 06:00`);
  await page.goto(server.url);
  await fill({ 'E-mail': ADDRESS, Password: PASSWORD });
  await press('Create account');
  await fill({ 'Display name': 'Nia Rees' });
  await press('Next');
  await phone.sees('What are you paid in?');
  await press('Next');
  await fill({ 'Default rate': '30' });
  await press('Next');
  await phone.sees('Where do you teach?');
  await press('Skip');

  await phone.openTab('More');
  await press(/^Settings/);
  await press(/^Business details/);
  await fill({ 'Business details': '4 Quay Street\nBristol', 'Bank details': '00-00-00 12345678' });
  await phone.submit('Save');
  await press('Send confirmation link');
  await expect.poll(() => lastLinkTo(server.url, ADDRESS).catch(() => null)).not.toBeNull();
  await page.goto((await lastLinkTo(server.url, ADDRESS)).href);
  await press('Confirm');
  await press('Done');
}

export async function enterTimetable(phone) {
  const { press, fill } = phone;
  await phone.openTab('More');
  await press(/^Studios/);
  for (const { name, kind, typed } of STUDIOS) {
    await press('Add studio');
    if (kind) await phone.choose(kind);
    const address = `${name.replace(' ', '')}@example.test`;
    await fill({ 'Studio name': name, 'Billing e-mail': address, ...typed });
    await phone.submit('Save studio');
  }
  await press('Back');
  for (const weekly of TIMETABLE)
    await addClass(phone, { ...weekly, day: FIRST_DAY, weeks: WEEKS });
  expect(phone.ledger.figures([FIRST_DAY, '2027-03-07']).count).toBe(22);

  const oneToOne = (client, pence) => ({
    type: 'Private',
    title: 'One to one',
    payer: client,
    time: '15:00',
    minutes: 60,
    pence,
    typed: { 'Client’s name': client, Rate: pounds(pence) },
  });
  const cover = { type: 'Cover', time: '17:00', minutes: 45, typed: { 'Covering for': 'Jo' } };
  await addClass(phone, { ...oneToOne('Priya Shah', 5500), day: FIRST_DAY, on: [3], weeks: 10 });
  await addClass(phone, { ...oneToOne('Tom Ashe', 5250), day: '2027-03-27' });
  await addClass(phone, { ...oneToOne('Zoë Hart', 4800), payer: 'Harbour', day: '2027-03-12' });
  await addClass(phone, { ...cover, payer: 'Harbour', title: 'Stretch', day: '2027-03-13' });
  await addClass(phone, { ...cover, payer: 'Lotus', title: 'Yin', day: '2027-03-28' });
  await auditHome(phone);
}

export async function changeTheClocks(phone) {
  const { ledger } = phone;
  await phone.wake('2027-03-28 09:15');
  await confirmClasses(phone);
  await expect(phone.button(/^Vinyasa, .*09:30/).first()).toBeVisible();

  const tom = ledger.find('One to one', '2027-03-27');
  await openClass(phone, tom);
  await phone.press('Paid directly');
  await phone.submit('Mark paid');
  await phone.press('Back');
  tom.isPrepaid = true;
  ledger.receive(tom.payer, tom.pence);
  await auditHome(phone);
  await auditSchedule(phone);
}

/** Two studios pay more from 1 April, and one of the classes that it reaches has been moved. */
export async function raiseRates(phone) {
  const { press, fill, ledger } = phone;
  const moved = ledger.find('Reformer', '2027-04-02');
  await openClass(phone, moved);
  await press('Edit class');
  await fill({ Start: '8' });
  await phone.submit('Save class');
  await press('Back');
  moved.time = '08:00';

  await phone.openTab('More');
  await press(/^Studios/);
  for (const [name, typed] of [
    ['Harbour', { 'Default rate': '38' }],
    ['Pulse', { 'Plus, a head': '3.25' }],
  ]) {
    await press(new RegExp(`^${name}`));
    await press('Edit studio');
    await fill(typed);
    await phone.choose('1 Apr');
    await phone.submit('Save studio');
    await press('Back');
    for (const one of ledger.classes) one.isRisen ||= one.payer === name && one.day >= '2027-04-01';
    reprice(phone, name);
  }
  await press('Back');
  await auditHome(phone);
  await phone.wake('2027-04-01 06:30');
  await endMonth(phone);
  await auditMonths(phone, 1);
}

/** She saves the whole balance for a transfer of £15, and puts it right. */
export async function mistypePayment(phone) {
  const { press, ledger } = phone;
  await phone.wake('2027-04-05 20:00');
  const [invoice] = ledger.unpaid('Lotus');
  await openInvoice(phone, invoice);
  await press('Record payment');
  await phone.submit('Save payment');
  await press(`Reverse the payment of ${pounds(totalOf(invoice))}`);
  await phone.submit('Reverse it');
  await closeInvoice(phone);
  await recordPayments(phone, ['Lotus'], 1500);
  await recordPayments(phone, ['Harbour', 'Priya Shah']);
  await recordPayments(phone, ['Barre Works'], 31_000);
  await auditOwed(phone);
}

/** Pulse counted fewer heads than she did, and is given a discount for the trouble. */
export async function amendInvoice(phone) {
  const { press, fill, ledger } = phone;
  await phone.wake('2027-04-08 08:30');
  const lesson = ledger.find('Spin', '2027-03-18');
  await openClass(phone, lesson);
  await press(/^Headcount/);
  await fill({ Headcount: String((lesson.heads = 5)) });
  await phone.tick('Then amend the invoice');
  await phone.submit('Save headcount');
  await press('Add a discount');
  await fill({ Amount: '7,50' });
  await phone.submit('Done');
  await phone.submit('Save changes');

  const { invoice } = lesson;
  lesson.pence = studioNamed('Pulse').pays(lesson);
  invoice.lines.find((line) => line.lesson === lesson).pence = lesson.pence;
  invoice.lines.push({ pence: -750 });
  ledger.otherIncome.push({ day: invoice.day, pence: -750 });
  reprice(phone, 'Pulse');
  await phone.sees('Revision 2');
  await press('Resend');
  await auditPdf(await phone.download(/^Share PDF/), invoice);
  await press('Back');
  await press('Back');
}

/** Barre Works was shut on Easter Monday, and wants a new invoice for what it has part paid. */
export async function reissueInvoice(phone) {
  const { press, ledger } = phone;
  const lesson = ledger.find('Barre', '2027-03-29');
  const disputed = lesson.invoice;
  const credit = disputed.paid;
  await openInvoice(phone, disputed);
  await press('Void invoice');
  await phone.submit('Void it');
  await closeInvoice(phone);
  ledger.void(disputed);
  await openClass(phone, lesson);
  await press('Cancel class');
  await phone.submit('Mark cancelled');
  await press('Back');
  Object.assign(lesson, { isTaught: false, isCancelled: true });

  await phone.openTab('Invoices');
  await press(/^Invoice Barre Works/);
  await press('Create draft');
  await expect(phone.button('Send')).toBeVisible();
  expect(await phone.button('Undo').count(), 'no undo outlives invoicing').toBe(0);
  await press('Send');
  await phone.submit('Send e-mail');
  await phone.submit('Apply credit');
  ledger.invoice('Barre Works', '2027-03-31').paid = credit;
  await press('Back');
  await auditMonths(phone, 1);
  await recordPayments(phone, ['Barre Works', 'Lotus', 'Pulse']);
}

export async function chaseLatePayer(phone) {
  const [invoice] = phone.ledger.unpaid('Grand Hotel');
  await phone.wake(`${invoice.due} 23:59`);
  await auditOwed(phone);
  await phone.wake('2027-05-02 00:00');
  await auditOwed(phone);
  await auditHome(phone);
  await phone.press(new RegExp(`^${invoice.number}`));
  await phone.press('Remind');
  await expect(phone.field('Message')).toHaveValue(new RegExp(pounds(totalOf(invoice))));
  await phone.submit('Send e-mail');
  await phone.press('Back');
}
