import { styled } from 'styled-components/native';

import { Chips, optionsOf } from '@/components/ui/Chips';
import { Card } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { color } from '@/styles/themes';
import { CATEGORIES } from '@/utils/records/schema';
import { cutToShortText } from '@/utils/text/cleaning';

/** @import { Question } from '@/utils/spreadsheet/cells' */

const Asking = styled(Card)`
  background-color: ${color('accentSoft')};
`;

/**
 * @param {Question} question
 * @param {import('@/utils/locale/display').Locale} locale
 * @returns {[string, import('@/components/ui/Chips').Option<string>[]]}
 */
function worded(question, { words, format }) {
  const { importing } = words;
  const text = cutToShortText(question.text.slice(0, 200)) ?? '';
  switch (question.kind) {
    case 'order':
      return [
        importing.whichDay(question.heading, text),
        question.readings.map(({ order, day }) => ({ value: order, label: format.day(day) })),
      ];
    case 'currency':
      return [
        importing.whichCurrency(question.heading, text),
        question.currencies.map((code) => ({ value: code, label: code })),
      ];
    case 'category':
      return [
        importing.whichCategory(question.count, text),
        optionsOf(CATEGORIES, words.categories),
      ];
    case 'headings':
      return [importing.whatIsFirstRow(text), optionsOf(['yes', 'no'], importing.firstRow)];
  }
}

/** @param {{ question: Question, value: string | undefined, onAnswer: (value: string) => void }} props */
export function QuestionCard({ question, value, onAnswer }) {
  const [text, options] = worded(question, useLocale());
  return (
    <Asking gap="md">
      <Text preset="strong">{text}</Text>
      <Chips label={text} options={options} value={value ?? null} onChange={onAnswer} />
    </Asking>
  );
}
