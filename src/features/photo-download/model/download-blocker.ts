import type { Settings } from '@/entities/settings/model';
import type { ConnectionType } from '@/shared/services';

export type DownloadBlocker = 'noHost' | 'internetOff' | 'offline' | 'wifiOnly';

/** Returns why no request may be made now, or undefined when one may. */
export function findDownloadBlocker(
  hasPhotoSource: boolean,
  { internetEnabled, hdWifiOnly }: Pick<Settings, 'internetEnabled' | 'hdWifiOnly'>,
  connectionType: ConnectionType
): DownloadBlocker | undefined {
  if (!hasPhotoSource) return 'noHost';
  if (!internetEnabled) return 'internetOff';
  if (connectionType === 'offline') return 'offline';
  if (hdWifiOnly && connectionType !== 'wifi') return 'wifiOnly';
  return undefined;
}
