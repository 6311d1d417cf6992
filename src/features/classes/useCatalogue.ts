import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClassItem, Plan } from '@/api/types';
import { useAccount } from '@/features/account/AccountContext';

export function useClasses(): UseQueryResult<ClassItem[]> {
  return useQuery(useAccount().catalogue.classesQuery);
}

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery(useAccount().catalogue.plansQuery);
}
