import { useState } from 'react';

import { Button } from './Button';
import { useLocale } from './useLocale';

const MORE = 20;

/**
 * The first few items, and a button that shows more.
 * @template T
 * @param {{ items: T[], first: number, children: (item: T, index: number) => import('react').ReactNode }} props
 */
export function Folded({ items, first, children: render }) {
  const { words } = useLocale();
  const [count, setCount] = useState(first);
  return (
    <>
      {items.slice(0, count).map(render)}
      {items.length > count && (
        <Button
          preset="plain"
          label={words.detail.showMore(Math.min(items.length - count, MORE))}
          onPress={() => setCount(count + MORE)}
        />
      )}
    </>
  );
}
