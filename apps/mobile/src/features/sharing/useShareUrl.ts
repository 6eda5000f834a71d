import { useServices } from "@/hooks/useServices";

export function useShareUrl(token: string): string {
  // `apiUrl` is empty only in a web build that the server itself serves.
  const origin = useServices().apiUrl || location.origin;
  return `${origin}/app/shared/${token}`;
}
