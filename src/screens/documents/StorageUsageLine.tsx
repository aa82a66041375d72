import { NoticeLine } from '../../components/common/NoticeLine';
import { useGetStorageUsageQuery } from '../../services/filesApi';
import { describeStorageUsage } from '../../services/fileUpload';

export function StorageUsageLine() {
  const { data: usage } = useGetStorageUsageQuery();
  if (!usage) return null;
  return <NoticeLine icon="lock-closed" text={`Private to you · ${describeStorageUsage(usage)}`} />;
}
