export interface Product {
  productId: string;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
}

/** What the store has verified about the unlock. */
export type Ownership = 'owned' | 'revoked' | 'notOwned';

export type PurchaseResult = 'owned' | 'pending' | 'cancelled';

/** Each call rejects when the store is unreachable, refuses, or fails verification. */
export interface Billing {
  /** False where the platform has no store for the unlock. */
  readonly isSupported: boolean;
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseResult>;
  /** May show a sign-in prompt. */
  restore(): Promise<Ownership>;
  /** Reads the store's local record without a prompt. */
  getOwnership(): Promise<Ownership>;
  /** Acknowledges delivered transactions; call it after the entitlement is stored. */
  finishTransactions(): Promise<void>;
  /** Reports approvals, purchases on other devices and refunds. Returns the unsubscribe function. */
  addOwnershipListener(listener: (ownership: Ownership) => void): () => void;
}

export interface Entitlement {
  productId: string;
  unlocked: boolean;
  lastVerifiedAt: number | null;
}
