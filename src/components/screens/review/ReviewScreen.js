import { useState } from 'react';

import { FooterToast } from '@/components/navigation/Toasts';
import { Shelf } from '@/components/product/Shelf';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { Fill, Row } from '@/components/ui/layout';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/components/ui/useLocale';
import { LIMITS } from '@/utils/limits';
import { groupBy } from '@/utils/lists';
import { typesWith } from '@/utils/product/naming';
import { answersFor } from '@/utils/review/cards';
import { cutToShortText } from '@/utils/text/cleaning';
import { Answers, labelOf } from './Answers';
import { CardFace } from './CardFace';
import { useReview } from './useReview';

/** @typedef {{ review: ReturnType<typeof useReview> }} Props */

/** @param {Props} props The last answer again, for the others of its type. */
function Repeat({ review: { repeat, answer } }) {
  const locale = useLocale();
  const { words } = locale;
  const type = repeat && typesWith(words)(repeat.card.products[0]);
  if (!repeat || !type) return null;
  const { products } = repeat.card;
  const label = words.review.sameFor(
    products.length,
    words.types[type],
    labelOf(repeat.answer, products[0], locale),
  );
  return (
    <Button preset="secondary" label={label} onPress={() => answer(repeat.card, repeat.answer)} />
  );
}

/** @param {Props & { card: import('@/utils/review/cards').Card }} props */
function Dealt({ review, card }) {
  const { words } = useLocale();
  const [product] = card.products;
  const [code, setCode] = useState(product.batchCode ?? '');
  const batchCode = cutToShortText(code);
  const typed = batchCode === (product.batchCode ?? null) ? undefined : { batchCode };
  const footer = (
    <>
      <FooterToast />
      <Repeat review={review} />
      <Answers
        isExpired={card.question === 'expired'}
        product={product}
        answers={answersFor(card.question, { ...product, ...typed }, review.context)}
        onAnswer={(answer) => review.answer(card, answer, typed)}
        onMark={(mark) => review.mark(card, mark)}
      />
      <Row>
        <Fill style={{ alignItems: 'flex-start' }}>
          {review.steps.length > 0 && (
            <Button preset="plain" label={words.actions.undo} onPress={review.undo} />
          )}
        </Fill>
        <Text preset="small" color="muted">
          {words.review.left(review.cards.length)}
        </Text>
        <Fill style={{ alignItems: 'flex-end' }}>
          <Button
            preset="plain"
            label={words.actions.skip}
            onPress={() => review.skip(card, typed)}
          />
        </Fill>
      </Row>
    </>
  );
  return (
    <FormPage footer={footer}>
      <CardFace card={card} />
      {card.question === 'sealed' && (
        <TextField
          label={words.fields.batchCode}
          value={code}
          maxLength={LIMITS.shortText}
          autoCapitalize="characters"
          onChangeText={setCode}
        />
      )}
    </FormPage>
  );
}

/** @param {Props & { onDone: () => void }} props */
function Ending({ review: { steps, undo }, onDone }) {
  const { words } = useLocale();
  const outcomes = groupBy(steps, ({ outcome }) => outcome);
  const lines = [...outcomes].map(([outcome, those]) => {
    const ids = new Set(those.flatMap(({ card }) => card.products.map(({ id }) => id)));
    return words.home.tierCount(words.review.outcomes[outcome], ids.size);
  });
  const footer = (
    <>
      <FooterToast />
      <Button label={words.actions.done} onPress={onDone} />
      {steps.length > 0 && <Button preset="plain" label={words.actions.undo} onPress={undo} />}
    </>
  );
  return (
    <FormPage footer={footer}>
      <Message
        picture={<Shelf />}
        title={outcomes.has('skipped') ? words.review.endTitle : words.review.doneTitle}
        message={lines.join('\n') || words.review.nothing}
      />
    </FormPage>
  );
}

/** @param {import('@/components/navigation/routes').ScreenProps<'Review'>} props */
export function ReviewScreen({ navigation }) {
  const review = useReview();
  const [card] = review.cards;
  return card ? (
    <Dealt key={card.key} review={review} card={card} />
  ) : (
    <Ending review={review} onDone={navigation.goBack} />
  );
}
