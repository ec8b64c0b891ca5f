import {BillingError, type BillingService} from '../billing';

function refuseRequest(): Promise<never> {
  return Promise.reject(new BillingError("Purchases aren't available in this app."));
}

export const billing: BillingService = {
  getPlans: refuseRequest,
  purchase: refuseRequest,
  restore: refuseRequest,
};
