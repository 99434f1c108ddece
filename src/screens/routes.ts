import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Recipient, Transaction } from '#contract/entities';
import type { ScannedStore } from '../modules/scanning';
import type { Address } from '../modules/session';

export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  Verify: { address: Address; challengeId: string };
  NewTerms: undefined;
  Setup: undefined;

  Home: undefined;
  HowToPay: undefined;
  Pay: undefined;
  PayAmount: ScannedStore;
  Charge: undefined;
  Return: undefined;
  Send: undefined;
  SendAmount: Recipient;
  Receive: undefined;
  Result: undefined;

  History: undefined;
  Transaction: Transaction;
  Coupons: { tab: 'offers' | 'held' } | undefined;
  Offer: { offerId: string };
  Stores: { offerId: string; offerTitle: string } | undefined;

  Settings: undefined;
  BankAccount: undefined;
  ChangeBank: undefined;
  RemoveBank: undefined;
  ChangePin: undefined;
  Language: undefined;
  TextSize: undefined;
  Terms: undefined;
  Support: undefined;
  DeleteAccount: undefined;
};

export type RouteProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export function useStack(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
