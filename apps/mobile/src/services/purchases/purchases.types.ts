/** The app's own interface to whatever sells premium. */

import type { Entitlement, PlanId } from '@morning/rules';

export interface Offering {
  id: PlanId;
  price: string;
  trialAvailable: boolean;
}

export interface PurchaseService {
  getOfferings(): Promise<Offering[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManagement(): Promise<void>;
}
