import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, Stack } from '@/components/ui/layout';
import { Section } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { LIMITS } from '@/utils/limits';
import { dotted } from '@/utils/locale/display';

const FIRST = 5;
const MORE = 50;

/** @param {{ problems: import('@/utils/spreadsheet/table').Problem[] }} props */
export function Problems({ problems }) {
  const { words, format } = useLocale();
  const [count, setCount] = useState(FIRST);
  if (problems.length === 0) return null;
  return (
    <Section title={words.importing.problems(problems.length)}>
      <Card gap="md">
        {problems.slice(0, count).map(({ row, heading, text, cause }, index) => (
          <Stack key={index} testID="problem">
            <Text preset="label" numberOfLines={2}>
              {dotted(
                row !== undefined && words.importing.row(row),
                heading,
                text.slice(0, LIMITS.shortText),
              )}
            </Text>
            <Text preset="small" color="muted">
              {format.message(cause)}
            </Text>
          </Stack>
        ))}
        {problems.length > count && (
          <Button
            preset="plain"
            label={words.detail.showMore(Math.min(problems.length - count, MORE))}
            onPress={() => setCount(count + MORE)}
          />
        )}
      </Card>
      {problems.some(({ heading }) => heading !== undefined) && (
        <Text preset="small" color="muted">
          {words.importing.keptInNotes}
        </Text>
      )}
    </Section>
  );
}
