import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useDispatch } from 'react-redux';

import type { Catalog } from '@/shared/content';

import type { Dependencies } from './dependencies';

export const DependenciesContext = createContext<Dependencies | undefined>(undefined);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}

export function useCatalog(): Catalog {
  return useDependencies().catalog;
}

export const useAppDispatch =
  useDispatch.withTypes<ThunkDispatch<unknown, Dependencies, UnknownAction>>();
