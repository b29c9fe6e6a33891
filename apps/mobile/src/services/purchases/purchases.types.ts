/** The app's own interface to whatever sells premium. */

import type { Entitlement, PlanId } from '@morning/rules';

export interface Offering {
  id: PlanId;
  price: string;
  trialAvailable: boolean;
}

/** After a lapse, an entitlement still names the plan and when it ended. */
export interface PurchaseService {
  getOfferings(): Promise<Offering[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
}
