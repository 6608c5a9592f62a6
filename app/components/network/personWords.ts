import type { Person } from '@brassard/domain/network/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import { i18n } from '~/locales/i18n';

/** `firm` is the exhibitor that they represent, when that is known. */
export const nameOf = ({ name }: Pick<Person, 'name'>, firm?: string | null): string =>
  name ?? i18n.t(firm ? 'network.person.boothTeam' : 'network.person.private');

export const roleAndOrganisation = ({ profile, organisation }: Person): string =>
  dotted(profile && profile.role !== 'other' && i18n.t(`common.roles.${profile.role}`), organisation);
