import type { Person } from '../accounts/user';
import type { Card, Promotion } from '../businesses/business';
import type { Listing } from '../market/listing';
import type { Report } from '../reports/report';
import type { Ride } from '../rides/ride';

export const TARGET_TYPES = ['listing', 'ride', 'report', 'promotion', 'business'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** The reasons that the app offers. The API takes any text. */
export const REASONS = ['spam', 'scam', 'offensive', 'wrong', 'other'] as const;

export const FLAGS_THAT_HIDE = 3;

export interface Target {
  targetType: TargetType;
  targetId: string;
}

export interface Items {
  listing: Listing;
  ride: Ride;
  report: Report;
  promotion: Promotion;
  business: Card;
}

/** Something for a moderator to look at, with the item as users see it. */
export type Case = {
  [T in TargetType]: {
    id: string;
    targetType: T;
    targetId: string;
    item: Items[T];
    author: Person | null;
    hidden: boolean;
    /** Those of its open flags. */
    reasons: string[];
  };
}[TargetType];
