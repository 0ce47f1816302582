import type { ComponentType } from 'react';
import { ConfirmAddressScreen } from '../screens/Account/ConfirmAddressScreen';
import { SignInLinkScreen } from '../screens/Account/SignInLinkScreen';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { BookScreen } from '../screens/Public/BookScreen';
import { ClientBookingScreen } from '../screens/Public/ClientBookingScreen';
import { FollowingScreen } from '../screens/Public/FollowingScreen';
import { PublicProfileScreen } from '../screens/Public/PublicProfileScreen';
import { later } from './later';
import type { Routes } from './routes';

/** What a link or a launch may open on, which a browser downloads first. */
const FIRST_SCREENS = {
  SignIn: () => SignInScreen,
  Home: () => HomeScreen,
  SignInLink: () => SignInLinkScreen,
  ConfirmAddress: () => ConfirmAddressScreen,
  PublicProfile: () => PublicProfileScreen,
  Book: () => BookScreen,
  ClientBooking: () => ClientBookingScreen,
  Following: () => FollowingScreen,
};

export type ScreenName = Exclude<keyof Routes, 'Tabs'>;

function isFirst(name: ScreenName): name is keyof typeof FIRST_SCREENS {
  return name in FIRST_SCREENS;
}

export function screenNamed(name: ScreenName): ComponentType {
  // The navigator passes each the props of its own route.
  return (isFirst(name) ? FIRST_SCREENS[name]() : later(name)) as ComponentType;
}
