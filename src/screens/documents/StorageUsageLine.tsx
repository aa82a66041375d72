import { describeStorageUsage } from './documentLabels';
import { NoticeLine } from '../../components/common/NoticeLine';
import { useGetStorageUsageQuery } from '../../services/filesApi';

export function StorageUsageLine() {
  const { data: usage } = useGetStorageUsageQuery();
  if (!usage) return null;
  return <NoticeLine icon="lock-closed" text={`Private to you · ${describeStorageUsage(usage)}`} />;
}
