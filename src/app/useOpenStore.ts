import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import type { AppStore } from '../store/create-store';
import { toFailure, type Failure } from '../store/failure';
import { openStore } from '../store/open-store';

export const useOpenStore = (services: Services) => {
  const [state, setState] = useState<{ store?: AppStore; failure?: Failure }>({});
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    const opening = openStore(services).then(
      ({ store, close }) => {
        setState({ store });
        return close;
      },
      (error: unknown) => setState({ failure: toFailure(error, services.system) }),
    );
    return () => {
      opening.then((close) => close?.()).catch(services.system.logError);
    };
  }, [services, attemptNumber]);

  return { ...state, retryOpening: () => setAttemptNumber(attemptNumber + 1) };
};
