export default function useSessionSync() {}
