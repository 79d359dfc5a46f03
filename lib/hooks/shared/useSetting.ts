import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { SettingsStore } from '@/types/adapters';
import { useServices } from './useServices';

const settingKey = (name: string) => ['setting', name];

export const settingQuery = <Value>(settings: SettingsStore, name: string) => ({
  queryKey: settingKey(name),
  queryFn: () => settings.get<Value>(name),
});

/** One of this device's small settings: undefined while it loads, null when it was never set. */
export function useSetting<Value>(name: string) {
  const { settings } = useServices();
  const client = useQueryClient();
  const { data } = useQuery(settingQuery<Value>(settings, name));
  async function set(value: Value) {
    await settings.set(name, value);
    client.setQueryData(settingKey(name), value);
  }
  return [data, set] as const;
}
