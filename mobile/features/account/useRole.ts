import { useSession } from '@/stores'

/** Undefined while signed out. */
export const useRole = () => useSession((state) => state.user?.role)
