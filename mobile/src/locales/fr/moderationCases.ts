import type { Messages } from '../types';

export const reportReview: Messages['reportReview'] = {
  count: { one: '%{count} cas en attente', other: '%{count} cas, par ancienneté' },
  emptyMessage: 'Aucun signalement n’attend de décision.',
  title: { listing: 'Annonce', user: 'Personne', message: 'Message' },
  messageFrom: 'Message de %{name}',
  reportCount: { one: '%{count} signalement', other: '%{count} signalements' },
  noViolations: 'Aucune infraction antérieure',
  violationCount: {
    one: '%{count} infraction antérieure',
    other: '%{count} infractions antérieures',
  },
  authorDeleted: 'Compte supprimé',
  authorSuspended: 'Compte suspendu',
  copyTitle: 'Au moment du signalement',
  nothingElse: 'La personne qui a signalé ne voyait que le nom et la photo.',
  reporter: 'Personne qui signale',
  reportedMessage: 'Message signalé',
  amounts: '%{price} par mois, %{deposit} de caution',
  dismiss: 'Classer',
  act: 'Agir',
  remove: {
    listing: 'Retirer l’annonce',
    user: 'Retirer les photos et la présentation',
    message: 'Retirer le message',
  },
  suspend: 'Suspendre le compte',
  reasonTitle: { remove: 'Pourquoi retirer ?', suspend: 'Pourquoi suspendre ?' },
  confirmReason: { remove: 'Retirer pour ce motif', suspend: 'Suspendre pour ce motif' },
  reasons: {
    scam: 'Il est interdit de demander de l’argent avant une visite et un contrat.',
    misleading: 'Les infos ou les photos sont fausses ou trompeuses.',
    abuse: 'Le harcèlement, les menaces et la discrimination sont interdits.',
    offensive: 'Les contenus sexuels ou choquants sont interdits.',
    spam: 'Le spam et la publicité sont interdits.',
  },
  done: {
    dismiss: 'Classé sans suite.',
    remove: 'Retiré, avec ton motif.',
    suspend: 'Suspendu, avec ton motif.',
  },
  decided: { title: 'Déjà traité', message: 'Ce cas a été traité entre-temps. Passe au suivant.' },
};

export const universityReview: Messages['universityReview'] = {
  count: { one: '%{count} demande en attente', other: '%{count} demandes, par ancienneté' },
  emptyMessage: 'Personne n’attend l’ajout d’une université.',
  title: 'Université',
  name: 'Nom officiel',
  nameTaken: 'Cette ville a déjà une université de ce nom.',
  shortName: 'Nom court (facultatif)',
  domains: 'Domaines des e-mails étudiants',
  domainsHint:
    'Sépare-les par des virgules et vérifie-les : toute adresse de ces domaines valide un statut étudiant.',
  domainsFormat: 'Saisis des domaines comme uni.example.',
  website: 'Le site indiqué est %{domain}.',
  campus: 'Campus principal',
  map: 'Carte avec le repère du campus',
  campusHint: 'Déplace la carte pour mettre le repère sur le campus.',
  add: 'Ajouter',
  decline: 'Refuser',
  declineTitle: 'Pourquoi refuser ?',
  confirmDecline: 'Refuser pour ce motif',
  reasons: {
    listed: 'Elle figure déjà dans la liste. Cherche son nom officiel ou sa ville.',
    unknown: 'Nous n’avons pas trouvé cette université. Refais la demande avec son site web.',
    notUniversity: 'Nous n’ajoutons que les établissements d’enseignement supérieur.',
  },
  done: { add: 'Ajoutée.', decline: 'Refusée, avec ton motif.' },
};

export const suspendedAccounts: Messages['suspendedAccounts'] = {
  title: 'Comptes suspendus',
  since: 'Depuis le %{date}',
  emptyTitle: 'Aucun compte suspendu',
  emptyMessage: 'Les comptes que tu suspends après un signalement s’affichent ici.',
  lift: {
    action: 'Lever',
    actionFor: 'Lever la suspension de %{name}',
    title: 'Lever la suspension ?',
    message:
      '%{name} pourra de nouveau utiliser Semestead et retrouvera ses annonces, son profil et ses discussions.',
    confirm: 'Lever la suspension',
    done: 'Suspension levée.',
  },
};

export const decisionLog: Messages['decisionLog'] = {
  title: 'Journal des décisions',
  emptyTitle: 'Pas encore de décision',
  emptyMessage: 'Toutes les décisions de la modération s’affichent ici.',
  byline: 'Par %{moderator}, %{date}, %{time}',
  action: {
    approve_listing: 'Annonce approuvée',
    reject_listing: 'Annonce refusée',
    approve_student: 'Statut étudiant vérifié',
    reject_student: 'Lettre refusée',
    dismiss_report: 'Signalement classé',
    remove_listing: 'Annonce retirée',
    remove_profile: 'Photos et présentation retirées',
    remove_message: 'Message retiré',
    suspend_account: 'Compte suspendu',
    lift_suspension: 'Suspension levée',
    add_university: 'Université ajoutée',
    decline_university: 'Université refusée',
  },
};
