export type PurchaseResult = 'success' | 'cancelled' | 'pending' | 'failed';

/** `notFound` means that the store answered and holds no purchase. */
export type RestoreResult = PurchaseResult | 'notFound';

/** The app store's billing. A rejected promise is treated as `failed`. */
export interface Billing {
  /** Resolves to the price of Pro as the store formats it, such as "$9.99". */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** Re-reads the store's record. Also called without a tap while a purchase is pending. */
  restore(): Promise<RestoreResult>;
  getFamilyEntitlement(): Promise<boolean>;
}
