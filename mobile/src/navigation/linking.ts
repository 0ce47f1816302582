import type { LinkingOptions } from '@react-navigation/native';
import { LINK_ROOT } from '../device/addresses';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['classbook://'],
  config: {
    path: LINK_ROOT,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Schedule: 'schedule',
          Invoices: 'invoices',
          Earnings: 'earnings',
          More: 'more',
        },
      },
      Settings: 'settings',
      ClassEditor: 'class-editor',
      ClassDetail: 'classes/:id',
      Confirm: 'confirm',
      Studios: 'studios',
      StudioDetail: 'studios/:id',
      StudioEditor: 'studio-editor',
      NewInvoice: 'new-invoice',
      InvoiceDetail: 'invoices/:id',
    },
  },
};
