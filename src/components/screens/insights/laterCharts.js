import { deferred } from '@/components/navigation/deferred';

export const BarChart = deferred(async () => (await import('@/components/ui/charts')).BarChart);
export const PieChart = deferred(async () => (await import('@/components/ui/charts')).PieChart);
