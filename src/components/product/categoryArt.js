/** @import { Category } from '@/utils/records/schema' */

/**
 * A line drawing on a 24-point grid for each category, each standing on y = 22.
 * @type {Record<Category, { outline: string, tone: import('@/styles/themes').Tone, chart: import('@/styles/themes').ColorName }>}
 */
export const CATEGORY_ART = {
  skincare: {
    tone: 'good',
    chart: 'chartSage',
    outline:
      'M10.5 7V3.5a1.5 1.5 0 0 1 3 0V7zM9.5 7h5v3h-5zM9.5 10A2.5 2.5 0 0 0 7 12.5V20a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2v-7.5a2.5 2.5 0 0 0-2.5-2.5zM10 16.5h4',
  },
  makeup: {
    tone: 'accent',
    chart: 'chartRose',
    outline:
      'M10 10V5.8a1.5 1.5 0 0 1 .6-1.2l2.6-2a.5.5 0 0 1 .8.4v7zM9 10h6v4H9zM8 14h8v7a1 1 0 0 1-1 1H9a1 1 0 0 1-1-1z',
  },
  fragrance: {
    tone: 'notice',
    chart: 'chartLilac',
    outline:
      'M9.5 3h5v3.5h-5zM10.5 6.5h3V9h-3zM8 9h8a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3zM9 13.5v4h6v-4z',
  },
  tool: {
    tone: 'caution',
    chart: 'chartHoney',
    outline:
      'M10 10C8.5 8.5 7.5 6.5 7.5 4.8 7.5 3 9.7 2 12 2s4.5 1 4.5 2.8c0 1.7-1 3.7-2.5 5.2zM10 10h4v3h-4zM10 13h4l-.6 7.7a1.4 1.4 0 0 1-2.8 0z',
  },
};
