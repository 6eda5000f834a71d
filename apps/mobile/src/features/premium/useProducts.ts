import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/api/queryKeys";
import type { Product, PurchaseService } from "@/services/purchases";

export function useProducts(purchases: PurchaseService): UseQueryResult<Product[]> {
  return useQuery({ queryKey: queryKeys.products, queryFn: () => purchases.getProducts() });
}
