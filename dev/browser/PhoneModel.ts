import { createContext, useContext } from 'react';

export const PHONE_MODELS = {
  '390 × 844': {
    width: 390,
    height: 844,
    cornerRadius: 44,
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  },
  '320 × 568': {
    width: 320,
    height: 568,
    cornerRadius: 0,
    insets: { top: 20, bottom: 0, left: 0, right: 0 },
  },
};

export type PhoneModelName = keyof typeof PHONE_MODELS;
type PhoneModel = (typeof PHONE_MODELS)[PhoneModelName];

export const PhoneModelContext = createContext<PhoneModel>(PHONE_MODELS['390 × 844']);

export function usePhoneModel(): PhoneModel {
  return useContext(PhoneModelContext);
}
