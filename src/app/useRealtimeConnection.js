export default function useRealtimeConnection() {}
