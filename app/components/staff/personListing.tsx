import type { Registrant } from '@brassard/domain/staff/registrants';
import type { TFunction } from 'i18next';
import { Monogram } from '../Monogram';
import type { Listing, RecordColumn } from './RecordList';

type Person = Pick<Registrant, 'name' | 'organisation' | 'badgeNumber'>;

export const PERSON_FIELDS: ((person: Person) => string)[] = [
  ({ name }) => name,
  ({ badgeNumber }) => badgeNumber,
  ({ organisation }) => organisation,
];

/** What every list of people shows, followed by the list's own columns. */
export const personListing = <Item extends Person>(
  t: TFunction,
  ...own: RecordColumn<Item>[]
): Pick<Listing<Item>, 'columns' | 'picture'> => ({
  picture: ({ name }, size) => <Monogram name={name} size={size} />,
  columns: [
    { heading: t('staff.fields.name'), share: 4, text: ({ name }) => name },
    { heading: t('staff.fields.organisation'), share: 4, text: (one) => one.organisation, onCard: false },
    { heading: t('common.tabs.Badge'), share: 2, text: ({ badgeNumber }) => badgeNumber },
    ...own,
  ],
});
