import { organisationApi } from '../api/organisation.api';
import type { BillingService } from './appServices';

/** There is no payment vendor: a purchase asks for seats, and the server's operator confirms. */
export const serverBilling: BillingService = {
    getStatus: organisationApi.read,
    purchase: organisationApi.purchase,
    restore: organisationApi.read,
};
