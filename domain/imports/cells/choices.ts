import type { Category } from '../../account/schemas';
import type { SponsorTier } from '../../exhibitors/schemas';
import { problem } from '../findings';
import type { CellReader } from '../table/readCells';
import { vocabulary, wordsOf } from '../text';

const ANSWERS = vocabulary({
  yes: 'yes y true t 1 x oui vrai workshop atelier',
  no: 'no n false f 0 non faux',
});
const TICK = /^[✓✔☑✅]/u;

export const readIsWorkshop: CellReader = (text, heading) => {
  const answer = TICK.test(text) ? 'yes' : ANSWERS.get(wordsOf(text.replace(/[.,]0+$/, '')).join(' '));
  if (answer) return answer;
  const namesFormat = /type|format/i.test(heading);
  if (!namesFormat) return problem('yesOrNo');
  return /workshop|atelier/i.test(text) ? 'yes' : 'no';
};

/** In order of precedence: "Exhibitor staff pass" is an exhibitor's. */
const CATEGORY_WORDS = [
  ...vocabulary<Category>({
    speaker:
      'speaker speakers faculty presenter keynote intervenant intervenante orateur oratrice conférencier',
    exhibitor: 'exhibitor exhibitors sponsor sponsors exposant exposante',
    press: 'press media journalist presse journaliste',
    staff: 'staff organiser organizer crew volunteer organisateur organisatrice bénévole',
    delegate: `delegate delegates attendee participant participante general admission standard regular early
      student member visitor guest vip délégué déléguée congressiste étudiant`,
  }),
];

export const readCategory: CellReader = (text, heading) => {
  const words = wordsOf(text);
  const [, category] = CATEGORY_WORDS.find(([word]) => words.includes(word)) ?? [];
  // Organisers name their tickets freely, and whoever holds an ordinary one is a delegate.
  return category ?? (/ticket|registration|pass|billet/i.test(heading) ? 'delegate' : problem('category'));
};

const TIERS = vocabulary<SponsorTier>({
  platinum: 'platinum platine',
  gold: 'gold or',
  silver: 'silver argent',
  partner: 'partner partners partenaire',
  none: 'none no exhibitor aucun non exposant',
});
const BESIDE_A_TIER = wordsOf('sponsor sponsors sponsorship partner partenaire tier level package niveau');

export const readTier: CellReader = (text) => {
  const words = wordsOf(text);
  const telling = words.filter((word) => !BESIDE_A_TIER.includes(word));
  return TIERS.get(telling.join(' ') || (words[0] ?? '')) ?? problem('tier');
};
