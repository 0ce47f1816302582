import type { TabRoutes, UpperRoutes } from './routes';

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Home: '',
  Schedule: 'schedule',
  Invoices: 'invoices',
  Earnings: 'earnings',
  More: 'more',
};

/** Screens that anyone may see, signed in or not. */
export const OPEN_PATHS = {
  SignInLink: 'sign-in-link',
  PublicProfile: ':at(@[\\w-]+)',
  Book: 'book/:handle',
  ClientBooking: 'booking/:id/:secret',
  Following: 'following/:token',
};

/** Each screen's place in a link, after /app/. */
export const PATHS: Record<keyof UpperRoutes, string> = {
  ...OPEN_PATHS,
  ConfirmAddress: 'confirm-address',
  Settings: 'settings',
  BusinessDetails: 'settings/business',
  Password: 'settings/password',
  DeleteAccount: 'settings/delete-account',
  ClassSearch: 'search',
  ClassEditor: 'class-editor',
  ClassDetail: 'classes/:id',
  Confirm: 'confirm',
  TimeOff: 'time-off',
  Studios: 'studios',
  StudioDetail: 'studios/:id',
  StudioEditor: 'studio-editor',
  ImportCalendar: 'import-calendar',
  CalendarFeed: 'calendar-link',
  NewInvoice: 'new-invoice',
  MonthEnd: 'month-end',
  InvoiceDetail: 'invoices/:id',
  AmendInvoice: 'invoices/:id/amend',
  PayerInvoices: 'payer-invoices',
  Breakdown: 'breakdown',
  OtherIncome: 'other-income',
  Outlook: 'outlook',
  ComingIn: 'coming-in',
  WhatIf: 'what-if',
  Insights: 'insights',
  TaxYear: 'tax-year',
  ProfileEditor: 'profile',
  Followers: 'followers',
  Bookings: 'bookings',
  Events: 'events',
  EventDetail: 'events/:id',
  EventEditor: 'event-editor',
  Sync: 'sync',
};
