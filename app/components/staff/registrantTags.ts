import type { Registrant } from '@brassard/domain/staff/registrants';
import type { TFunction } from 'i18next';
import type { TagProps } from '../Tag';

export function registrantTags(
  { category, isStaff, withdrawn, hasSignedIn }: Registrant,
  t: TFunction,
): TagProps[] {
  if (withdrawn) return [{ label: t('staff.registrants.groups.withdrawn'), tone: 'red' }];
  const tags: TagProps[] = [];
  if (category !== 'delegate') tags.push({ label: t(`common.categories.${category}`), tone: 'navy' });
  if (isStaff) tags.push({ label: t('staff.registrants.groups.console'), icon: 'shield-key-outline' });
  if (!hasSignedIn) tags.push({ label: t('staff.registrants.groups.notSignedIn'), tone: 'muted' });
  return tags;
}
