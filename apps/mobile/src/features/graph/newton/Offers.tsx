import { type Claim, withSeparator } from '@curve-sketch/core/formula';
import { type Rational } from '@curve-sketch/core/number';
import { toSpeech } from '@curve-sketch/language/notation';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow, useLocale, useMessages } from '../../../ui';
import { Formula } from '../../../ui/formula';
import { messages } from './messages';
import { type Offer, signClaim, startText } from './starts';

interface OffersProps {
  readonly offers: readonly Offer[];
  readonly onChoose: (start: Rational) => void;
}

export const Offers = memo(function Offers({ offers, onChoose }: OffersProps): ReactElement {
  const t = useMessages(messages);
  const locale = useLocale();
  const shown = (value: Rational): string => withSeparator(startText(value), locale).replace('-', '−');
  const reasonFor = (offer: Offer): string => {
    if (offer.kind === 'signChange') return t(offer.kind, { left: shown(offer.left.x), right: shown(offer.right.x) });
    return offer.kind === 'pitfall' ? t(offer.kind) : t(offer.kind, { multiplicity: offer.multiplicity });
  };
  return (
    <View>
      {offers.map((offer, position) => {
        const title = t('startAt', { x: shown(offer.start) });
        const signs: Claim | null =
          offer.kind === 'signChange' ? { kind: 'rows', rows: [offer.left, offer.right].map(signClaim) } : null;
        return (
          <ListRow
            key={position}
            testID="newton-suggestion"
            title={title}
            detail={reasonFor(offer)}
            label={[title, reasonFor(offer), signs ? toSpeech(signs, locale) : ''].join(' ')}
            onPress={() => onChoose(offer.start)}
          >
            {signs && <Formula claim={signs} size={17} />}
          </ListRow>
        );
      })}
    </View>
  );
});
