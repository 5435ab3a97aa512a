import { syncEntitlement } from './purchases';
import { refreshRates } from './rates';
import type { AppThunk } from './types';

/** Updates all that comes from outside the device. Runs at launch, on foreground and on pull. */
export function refreshExternalData(): AppThunk<Promise<void>> {
  return (dispatch) => {
    // Billing calls have no timeout, so only the rate request holds the refresh indicator.
    void dispatch(syncEntitlement());
    return dispatch(refreshRates());
  };
}
