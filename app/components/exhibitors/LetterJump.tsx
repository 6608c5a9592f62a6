import { DIGITS, LETTERS, letterStarts, OTHER_SCRIPTS } from '@brassard/domain/exhibitors/alphabet';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, size, space, themedStyles } from '~/theme';
import { useEntryStyles } from '../form/entry';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

export function letterName(letter: string, t: TFunction): string {
  if (letter === DIGITS) return t('exhibitors.jump.digits');
  return letter === OTHER_SCRIPTS ? t('exhibitors.jump.otherScripts') : letter;
}

interface LetterJumpProps {
  sorted: readonly { name: string }[];
  onJump(index: number): void;
}

function Letters({ sorted, onJump }: LetterJumpProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const starts = letterStarts(sorted);
  return (
    <Row wrap gap="xs" style={styles.letters}>
      {LETTERS.map((letter) => (
        <Tappable
          key={letter}
          aria-label={letterName(letter, t)}
          disabled={!starts.has(letter)}
          onPress={() => onJump(starts.get(letter) ?? 0)}
          style={[styles.letter, starts.has(letter) && styles.used]}
        >
          <Txt size="heading" weight="bold" colour={starts.has(letter) ? 'plum' : 'muted'}>
            {letter}
          </Txt>
        </Tappable>
      ))}
    </Row>
  );
}

/** The alphabet as keys that a thumb can hit, where a rail of 28 letters would give each a few points. */
export function LetterJump({ sorted, onJump }: LetterJumpProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  function jump(index: number) {
    setOpen(false);
    onJump(index);
  }
  return (
    <>
      <Tappable
        aria-label={t('exhibitors.jump.open')}
        onPress={() => setOpen(true)}
        style={[useEntryStyles().box, useStyles().opener]}
      >
        <Txt size="small" weight="bold" colour="plum">
          {t('exhibitors.jump.short')}
        </Txt>
      </Tappable>
      {isOpen && (
        <Sheet title={t('exhibitors.jump.title')} onClose={() => setOpen(false)}>
          <Letters sorted={sorted} onJump={jump} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  opener: { justifyContent: 'center' },
  letters: { justifyContent: 'center' },
  letter: {
    minWidth: size.target + 3,
    minHeight: size.button,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  used: { backgroundColor: colours.plumTint },
}));
