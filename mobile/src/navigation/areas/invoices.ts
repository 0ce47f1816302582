import type { InvoiceFilter } from '@classbook/core/invoices/invoice';
import { InvoiceDetailScreen } from '../../screens/Invoices/InvoiceDetailScreen';
import { NewInvoiceScreen } from '../../screens/Invoices/NewInvoiceScreen';
import type { Screens } from '../screens';

export type InvoicesParams = { filter?: InvoiceFilter } | undefined;

export type InvoiceRoutes = {
  NewInvoice: { studioId?: string; clientName?: string } | undefined;
  InvoiceDetail: { id: string };
  MonthEnd: undefined;
};

export const INVOICE_SCREENS: Screens<InvoiceRoutes> = {
  NewInvoice: { path: 'new-invoice', component: NewInvoiceScreen },
  InvoiceDetail: { path: 'invoices/:id', component: InvoiceDetailScreen },
  MonthEnd: { path: 'month-end', component: NewInvoiceScreen },
};
