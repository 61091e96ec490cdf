import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {LocationResult} from '../../device/Device';
import {useDevice} from '../../device/DeviceContext';

/** Reads the phone's position on `mutate()`. The position is neither stored nor sent to the server. */
export function usePhoneLocation(): UseMutationResult<
  LocationResult,
  Error,
  void
> {
  const {locator} = useDevice();
  return useMutation({mutationFn: () => locator.getCurrentLocation()});
}
