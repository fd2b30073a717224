import type { MetricType } from '@treatment-log/domain';

import type { IconName } from '@/components/Icon';

export const METRIC_ICONS: Record<MetricType, IconName> = {
  weight: 'scale-outline',
  waist: 'body-outline',
  hip: 'body-outline',
  chest: 'body-outline',
  arm: 'body-outline',
  thigh: 'body-outline',
  hydration: 'water-outline',
  mood: 'happy-outline',
  energy: 'flash-outline',
  sleep: 'moon-outline',
  bloodPressure: 'heart-outline',
};
