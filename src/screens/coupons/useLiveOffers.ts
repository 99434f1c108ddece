import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMemberModules } from '../../modules/wiring';
import { useFresh } from '../parts/useFresh';

export function useLiveOffers(): void {
  const { coupons } = useMemberModules();
  useFresh(coupons.offers);
  useFocusEffect(useCallback(() => coupons.watchOffers(), [coupons]));
}
