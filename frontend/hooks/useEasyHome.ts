import {getAge} from '@kushalam/domain/time';
import {useStore} from 'zustand';
import {useNow} from './useNow';
import {useServices} from './useServices';
import {useUser} from './useSession';

const OFFER_AGE = 60;

interface EasyHome {
  isEnabled: boolean;
  /** True for an elder who has not chosen on this phone. */
  shouldOffer: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useEasyHome(): EasyHome {
  const {easyHomeStore} = useServices();
  const user = useUser();
  const now = useNow();
  const choice = useStore(easyHomeStore, choices => user && choices[user.id]);
  return {
    isEnabled: choice === true,
    shouldOffer:
      choice === undefined && !!user?.dob && getAge(user.dob, now) >= OFFER_AGE,
    setEnabled(isEnabled) {
      if (user) {
        easyHomeStore.setState({[user.id]: isEnabled});
      }
    },
  };
}
