import type { Column, ImportKind } from '../schemas';

interface Headings {
  /** Words that say what the file is about, and so nothing about a column: "Session title" is "title". */
  subject: string;
  /** What English and French files call each column. Where a file has several of them, the earliest here wins. */
  names: Partial<Record<Column, string>>;
}

const COUNTRY = 'country, country code, country name, nation, pays, work country, home country, nationality';
const DESCRIPTION = 'description, abstract, summary, about, profile, synopsis, details, résumé, descriptif';
const HALL = 'hall, hall name, hall number, building, pavilion, bâtiment, pavillon';

const FIRM_SUBJECT = 'exhibitor exhibition sponsor sponsorship company exposant société entreprise';
const FIRM = `company name, company, organisation, organization, organisation name, organization name, firm,
  firm name, société, entreprise, raison sociale, name, nom`;
const FIRM_NAMES = {
  description: DESCRIPTION,
  website: 'website, website url, url, web, web address, homepage, site web, site internet, site, link',
  sponsor_tier: 'sponsor tier, sponsor level, sponsorship level, tier, sponsorship, niveau de partenariat',
};

export const HEADINGS: Record<ImportKind, Headings> = {
  registrants: {
    subject: 'attendee delegate participant registrant guest contact your',
    names: {
      email: 'email, email address, mail, courriel, adresse email, adresse mail, work email, primary email',
      name: 'name, full name, nom complet, badge name, name on badge, display name, attendee, participant, nom',
      first_name: 'first name, given name, given names, forename, first, prénom',
      last_name: 'last name, surname, family name, last, nom de famille',
      category: `category, badge category, badge type, catégorie, ticket type, registration type, type,
        ticket, ticket name, ticket class, pass type, type de billet`,
      badge_number: `badge number, badge id, badge, numéro de badge, attendee number, delegate number,
        participant number, registration number, attendee id, registration id`,
      organisation: `organisation, organization, organisation name, organization name, company, company name,
        affiliation, institution, employer, org, organisme, société, entreprise`,
      country: COUNTRY,
      status: 'status, registration status, order status, statut',
      exhibitor: 'exhibitor, exhibitor name, exhibiting company, represents, exposant',
    },
  },
  sessions: {
    subject: 'session event talk proposal submission local séance',
    names: {
      id: 'session id, session code, id, code, key, unique id, reference, ref, identifiant',
      title: 'title, titre, intitulé, session name, name, session, event, talk, subject, nom',
      description: DESCRIPTION,
      start: `start, start date time, start time, time start, starts, starts at, starting time, begin, begins,
        begin time, from, début, heure de début, date et heure de début`,
      end: `end, end date time, end time, time end, ends, ends at, ending time, finish, finish time, to, until,
        fin, heure de fin, date et heure de fin`,
      date: 'start date, date start, date, date time, day, date de début, jour',
      end_date: 'end date, date end, finish date, date de fin',
      time: 'time, times, time slot, heure, horaire, horaires',
      duration:
        'duration, length, minutes, duration minutes, duration min, duration mins, duration hours, durée',
      time_zone: 'time zone, tz, fuseau horaire',
      track: 'track, tracks, track name, theme, stream, thématique, parcours, event type, topic, category',
      stage: 'stage, stage name, room, room name, room number, salle, scène, location, venue, lieu',
      hall: HALL,
      speakers: `speakers, speaker names, speaker, speaker name, presenters, presenter, faculty, intervenants,
        intervenant, orateurs, authors`,
      is_workshop: 'is workshop, workshop, atelier, format, type',
      cme_hours:
        'cme hours, cme, cme credits, cme credit, cme points, cpd hours, cpd, credit hours, credits, heures fmc, fmc',
      capacity: 'capacity, max capacity, seats, max attendees, max participants, places, capacité',
      status: 'status, state, active, statut',
      series: 'series, series name, série',
    },
  },
  exhibitors: {
    subject: FIRM_SUBJECT,
    names: {
      ...FIRM_NAMES,
      name: `exhibitor name, exhibitor, exposant, ${FIRM}, exhibitors`,
      id: 'id, reference, ref, identifiant',
      booth: `booth, booth number, booth code, booth id, booths, booth numbers, stand, stand number, stand code,
        stands, numéro de stand`,
      hall: HALL,
      categories:
        'categories, category, product categories, product category, sectors, sector, industry, tags, secteur',
      country: COUNTRY,
    },
  },
  sponsors: {
    subject: FIRM_SUBJECT,
    names: {
      ...FIRM_NAMES,
      name: `sponsor name, ${FIRM}, sponsor, sponsors, partner, partenaire, exhibitor`,
      // In a list of stands, "Level" could as well be the floor.
      sponsor_tier: `${FIRM_NAMES.sponsor_tier}, level, niveau, package, category, type`,
    },
  },
};
