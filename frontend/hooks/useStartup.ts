import {useEffect, useState} from 'react';
import {createServices, type Services} from '../api/services';
import type {Device} from '../device/Device';

/** Returns null until stored state is restored. Throws a failure to the error boundary. */
export function useStartup(device: Device, apiUrl: string): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => {
    createServices(device, apiUrl).then(setServices, setError);
  }, [device, apiUrl]);
  if (error) {
    throw error;
  }
  return services;
}
