import { createContext, useContext } from 'react';
import type { ServiceContext } from '../services/serviceContext';
import type { ViewAdapters } from './viewAdapters';

export interface AppContextValue {
  services: ServiceContext;
  views: ViewAdapters;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) {
    throw new Error('AppContext has no provider');
  }
  return value;
}

export function useServiceContext(): ServiceContext {
  return useAppContext().services;
}

export function useViewAdapters(): ViewAdapters {
  return useAppContext().views;
}
