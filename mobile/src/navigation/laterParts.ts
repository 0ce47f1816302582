import { OnboardingScreen } from '../screens/Account/OnboardingScreen';
import { BookingsScreen } from '../screens/Bookings/BookingsScreen';
import { CalendarFeedScreen } from '../screens/Calendars/CalendarFeedScreen';
import { ImportCalendarScreen } from '../screens/Calendars/ImportCalendarScreen';
import { ClassDetailScreen } from '../screens/Classes/ClassDetailScreen';
import { ClassEditorScreen } from '../screens/Classes/ClassEditorScreen';
import { ConfirmScreen } from '../screens/Classes/ConfirmScreen';
import { QuickActions } from '../screens/Classes/QuickActions';
import { BreakdownScreen } from '../screens/Earnings/BreakdownScreen';
import { EarningsScreen } from '../screens/Earnings/EarningsScreen';
import { InsightsScreen } from '../screens/Earnings/InsightsScreen';
import { OtherIncomeScreen } from '../screens/Earnings/OtherIncomeScreen';
import { ComingInScreen } from '../screens/Earnings/comingIn/ComingInScreen';
import { OutlookScreen } from '../screens/Earnings/outlook/OutlookScreen';
import { TaxYearScreen } from '../screens/Earnings/taxYear/TaxYearScreen';
import { WhatIfScreen } from '../screens/Earnings/whatIf/WhatIfScreen';
import { EventDetailScreen } from '../screens/Events/EventDetailScreen';
import { EventEditorScreen } from '../screens/Events/EventEditorScreen';
import { EventsScreen } from '../screens/Events/EventsScreen';
import { AmendInvoiceScreen } from '../screens/Invoices/AmendInvoiceScreen';
import { InvoiceDetailScreen } from '../screens/Invoices/InvoiceDetailScreen';
import { InvoicesScreen } from '../screens/Invoices/InvoicesScreen';
import { MonthEndScreen } from '../screens/Invoices/MonthEndScreen';
import { NewInvoiceScreen } from '../screens/Invoices/NewInvoiceScreen';
import { PayerInvoicesScreen } from '../screens/Invoices/PayerInvoicesScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { FollowersScreen } from '../screens/Profile/FollowersScreen';
import { ProfileEditorScreen } from '../screens/Profile/ProfileEditorScreen';
import { ClassSearchScreen } from '../screens/Schedule/ClassSearchScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { BusinessDetailsScreen } from '../screens/Settings/BusinessDetailsScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { PasswordScreen } from '../screens/Settings/PasswordScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StudioDetailScreen } from '../screens/Studios/StudioDetailScreen';
import { StudioEditorScreen } from '../screens/Studios/StudioEditorScreen';
import { StudiosScreen } from '../screens/Studios/StudiosScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { TimeOffScreen } from '../screens/TimeOff/TimeOffScreen';

/** All that no first screen needs. Functions, so that a screen's modules run only once it opens. */
export const LATER_PARTS = {
  Onboarding: () => OnboardingScreen,
  Schedule: () => ScheduleScreen,
  Invoices: () => InvoicesScreen,
  Earnings: () => EarningsScreen,
  More: () => MoreScreen,
  Settings: () => SettingsScreen,
  BusinessDetails: () => BusinessDetailsScreen,
  Password: () => PasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  ClassSearch: () => ClassSearchScreen,
  ClassEditor: () => ClassEditorScreen,
  ClassDetail: () => ClassDetailScreen,
  Confirm: () => ConfirmScreen,
  TimeOff: () => TimeOffScreen,
  Studios: () => StudiosScreen,
  StudioDetail: () => StudioDetailScreen,
  StudioEditor: () => StudioEditorScreen,
  ImportCalendar: () => ImportCalendarScreen,
  CalendarFeed: () => CalendarFeedScreen,
  NewInvoice: () => NewInvoiceScreen,
  MonthEnd: () => MonthEndScreen,
  InvoiceDetail: () => InvoiceDetailScreen,
  AmendInvoice: () => AmendInvoiceScreen,
  PayerInvoices: () => PayerInvoicesScreen,
  Breakdown: () => BreakdownScreen,
  OtherIncome: () => OtherIncomeScreen,
  Outlook: () => OutlookScreen,
  ComingIn: () => ComingInScreen,
  WhatIf: () => WhatIfScreen,
  Insights: () => InsightsScreen,
  TaxYear: () => TaxYearScreen,
  ProfileEditor: () => ProfileEditorScreen,
  Followers: () => FollowersScreen,
  Bookings: () => BookingsScreen,
  Events: () => EventsScreen,
  EventDetail: () => EventDetailScreen,
  EventEditor: () => EventEditorScreen,
  Sync: () => SyncScreen,
  QuickActions: () => QuickActions,
};
