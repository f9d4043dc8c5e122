/** English defines the keys. Hebrew must have each of them, and a dual beside every plural. */
import type { en } from './en';

type WithDuals<T> = { [K in keyof T]: T[K] extends string ? string : WithDuals<T[K]> } & {
  [K in keyof T as K extends `${infer Base}_other` ? `${Base}_two` : never]: string;
};

export type Hebrew<Section extends keyof typeof en> = WithDuals<(typeof en)[Section]>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
