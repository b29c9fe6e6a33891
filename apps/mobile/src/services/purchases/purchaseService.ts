/** The one place that chooses what sells premium. */

export { localPurchaseService as purchaseService } from './localPurchaseService';
