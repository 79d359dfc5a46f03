import { Section } from '@/components/Shared/Card';
import { BackupRows } from './BackupRows';
import { StatusRows } from './StatusRows';

export function SyncSection() {
  return (
    <Section title="Sync and backup">
      <StatusRows />
      <BackupRows />
    </Section>
  );
}
