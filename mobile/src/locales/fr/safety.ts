import type { Messages } from '../types';

export const report: Messages['report'] = {
  action: {
    listing: 'Signaler cette annonce',
    user: 'Signaler %{name}',
    message: 'Signaler ce message',
  },
  question: {
    listing: 'Quel est le problème avec cette annonce ?',
    user: 'Quel est le problème ?',
    message: 'Quel est le problème avec ce message ?',
  },
  explanation: {
    listing: '%{name} ne saura pas d’où vient le signalement.',
    user: 'La modération verra son profil et vos derniers messages. %{name} ne saura pas d’où vient le signalement.',
    message:
      'La modération le verra, ainsi que les messages précédents. %{name} ne saura pas d’où vient le signalement.',
  },
  reason: {
    scam: 'Arnaque ou demande d’argent',
    inaccurate: 'Infos ou photos fausses',
    unavailable: 'Plus disponible',
    impersonation: 'Faux profil',
    harassment: 'Harcèlement ou menaces',
    discrimination: 'Discrimination',
    inappropriate: 'Contenu sexuel ou choquant',
    spam: 'Spam',
    other: 'Autre chose',
  },
  reasonRequired: 'Choisis un motif.',
  details: 'Détails (facultatif)',
  send: 'Envoyer le signalement',
  sent: {
    title: 'Merci de nous avoir prévenus',
    message: 'La modération va l’examiner.',
    blockOffer:
      'La modération va l’examiner. Tu peux aussi bloquer %{name}, qui ne recevra aucune notification.',
  },
  messageMenu: { title: 'Message de %{name}', share: 'Copier ou partager' },
};

export const block: Messages['block'] = {
  action: 'Bloquer %{name}',
  confirm: {
    title: 'Bloquer %{name} ?',
    message:
      'Vous ne verrez plus vos annonces ni vos profils, et ne pourrez plus vous écrire. Un match prend fin définitivement. La personne n’est pas prévenue.',
    action: 'Bloquer',
  },
  done: 'Tu as bloqué %{name}.',
  unblock: {
    action: 'Débloquer',
    actionFor: 'Débloquer %{name}',
    title: 'Débloquer %{name} ?',
    message: 'Vos discussions sur des annonces se rouvrent. Un match ne revient pas.',
    done: 'Tu as débloqué %{name}.',
  },
  list: {
    title: 'Personnes bloquées',
    since: 'Depuis le %{date}',
    emptyTitle: 'Tu n’as bloqué personne',
    emptyMessage:
      'Tu peux bloquer quelqu’un depuis le menu de sa discussion, de son profil ou de son annonce.',
  },
};

export const accountData: Messages['accountData'] = {
  download: {
    label: 'Télécharger mes données',
    description: 'Un fichier avec ce que nous conservons sur toi.',
  },
  deletion: {
    label: 'Supprimer le compte',
    title: 'Supprimer ton compte ?',
    message: 'C’est immédiat et irréversible.',
    erasedTitle: 'Ce qui disparaît',
    erased: {
      profile: 'Ton nom, ton adresse e-mail et ton profil',
      listings: 'Tes annonces, photos et documents',
      activity: 'Tes favoris, swipes et matchs',
      messages: 'Tous les messages que tu as envoyés',
    },
    keptTitle: 'Ce qui reste',
    kept: 'Les personnes à qui tu as écrit gardent leurs propres messages et voient « Compte supprimé ». Une copie de tout contenu signalé est conservée 90 jours après la décision. Si un signalement entraîne une suspension, tes adresses e-mail ne pourront plus être utilisées.',
    keptSuspended: 'Ton compte étant suspendu, cette adresse e-mail ne pourra pas se réinscrire.',
    action: 'Supprimer mon compte',
    confirm: {
      title: 'Supprimer définitivement ?',
      message: 'Le compte %{email} ne pourra pas être récupéré.',
      action: 'Supprimer définitivement',
    },
    done: 'Ton compte a été supprimé.',
  },
};

export const suspension: Messages['suspension'] = {
  title: 'Ton compte est suspendu',
  message: 'Les autres ne voient plus tes annonces ni ton profil, et tes discussions sont fermées.',
  reason: 'Motif de la modération',
  appeal: 'Une erreur ? Écris-nous',
};

export const universityRequest: Messages['universityRequest'] = {
  action: 'Il manque mon université',
  message:
    'Tu recevras un e-mail dès son ajout. En attendant, tu peux chercher un logement dans ta ville.',
  name: 'Nom de l’université',
  website: 'Site web (facultatif)',
  websiteFormat: 'Saisis une adresse web comme uni.example.',
  cityRequired: 'Choisis sa ville, ou la plus proche.',
  send: 'Demander son ajout',
  sent: 'Merci. Nous te répondrons par e-mail.',
  pending: 'Tu as demandé %{name}',
};
