import type { InvoiceFilter } from '@classbook/core/invoices/invoice';
import { AmendInvoiceScreen } from '../../screens/Invoices/AmendInvoiceScreen';
import { InvoiceDetailScreen } from '../../screens/Invoices/InvoiceDetailScreen';
import { MonthEndScreen } from '../../screens/Invoices/MonthEndScreen';
import { NewInvoiceScreen } from '../../screens/Invoices/NewInvoiceScreen';
import { PayerInvoicesScreen } from '../../screens/Invoices/PayerInvoicesScreen';
import type { PayerParams } from '../../screens/Invoices/payerLook';
import type { Screens } from '../screens';

export type InvoicesParams = { filter?: InvoiceFilter } | undefined;

export type InvoiceRoutes = {
  NewInvoice: PayerParams | undefined;
  MonthEnd: undefined;
  InvoiceDetail: { id: string };
  /** With `start`, the lines of changed classes are already brought up to date. */
  AmendInvoice: { id: string; start?: 'classes' };
  PayerInvoices: PayerParams | undefined;
};

export const INVOICE_SCREENS: Screens<InvoiceRoutes> = {
  NewInvoice: { path: 'new-invoice', component: NewInvoiceScreen },
  MonthEnd: { path: 'month-end', component: MonthEndScreen },
  InvoiceDetail: { path: 'invoices/:id', component: InvoiceDetailScreen },
  AmendInvoice: { path: 'invoices/:id/amend', component: AmendInvoiceScreen },
  PayerInvoices: { path: 'payer-invoices', component: PayerInvoicesScreen },
};
