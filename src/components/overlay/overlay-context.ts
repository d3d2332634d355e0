import { createContext, type ReactNode } from 'react';

/** Shows `content` over the app under `id`, or removes that overlay when `content` is null. */
export const SetOverlayContext = createContext<((id: string, content: ReactNode) => void) | null>(
  null,
);

export const HasOverlayContext = createContext(false);
