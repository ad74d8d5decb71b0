import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/mini';

export type Feature = 'navigation' | 'history-export' | 'print';
export type ProductId = 'pro';

export interface Entitlements {
  isUnlocked(feature: Feature): Promise<boolean>;
  purchase(productId: ProductId): Promise<void>;
  /** The products bought earlier. */
  restore(): Promise<ProductId[]>;
}

/** The product that each paid feature needs. A feature that is not listed is free. */
export type Catalog = Partial<Record<Feature, ProductId>>;

const STORAGE_KEY = 'entitlements';
const ownedSchema = z.array(z.literal('pro'));

/** Keeps purchases on the device, with no store behind them. */
export function localEntitlements(catalog: Catalog): Entitlements {
  async function restore(): Promise<ProductId[]> {
    return ownedSchema.parse(
      JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]')
    );
  }
  return {
    restore,
    async isUnlocked(feature) {
      const needed = catalog[feature];
      return needed === undefined || (await restore()).includes(needed);
    },
    async purchase(productId) {
      const owned = new Set(await restore()).add(productId);
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...owned]));
    },
  };
}

/** Every feature is free in this release. */
export const entitlements = localEntitlements({});

export async function assertUnlocked(feature: Feature): Promise<void> {
  if (!(await entitlements.isUnlocked(feature)))
    throw new Error('This feature is not part of your plan.');
}
