import type { Messages } from '../types';

export const account: Messages['account'] = {
  title: 'Profil et vie privée',
  roles: {
    seeker: { label: 'Je cherche', description: 'Un logement, des colocs ou les deux' },
    lister: {
      label: 'J’ai un logement',
      description: 'Une chambre, un studio ou un appartement à louer',
    },
    both: { label: 'Les deux', description: 'J’ai une chambre libre et je cherche aussi' },
  },
  sections: { settings: 'Réglages', privacy: 'Vie privée', about: 'À propos', account: 'Compte' },
  avatar: { change: 'Changer ta photo', remove: 'Retirer la photo' },
  details: {
    title: 'Tes infos',
    location: 'Où tu es',
    universityChange: {
      title: 'Changer d’université ?',
      message: 'Tu devras refaire la vérification pour voir des colocs et être visible.',
      confirm: 'Changer d’université',
    },
  },
  appearance: { label: 'Apparence', system: 'Automatique', light: 'Claire', dark: 'Sombre' },
  language: { label: 'Langue', system: 'Automatique' },
  lastSeen: {
    label: 'Dernière connexion',
    description: 'Les personnes avec qui tu discutes voient ta dernière connexion.',
  },
  policies: {
    support: 'Aide et contact',
    privacy: 'Politique de confidentialité',
    terms: 'Conditions d’utilisation',
  },
  signOut: {
    here: {
      label: 'Se déconnecter',
      title: 'Te déconnecter ?',
      message:
        'Les brouillons non enregistrés et les messages non envoyés seront supprimés de ce téléphone.',
    },
    everywhere: {
      label: 'Se déconnecter partout',
      title: 'Te déconnecter de tous les téléphones ?',
      message:
        'Chaque téléphone aura besoin d’un nouveau code. Les brouillons et les messages non envoyés seront supprimés de celui-ci.',
    },
  },
};

export const catalogue: Messages['catalogue'] = {
  choose: 'Choisir',
  university: {
    label: 'Université',
    search: 'Nom ou ville',
    emptyTitle: 'Aucune université trouvée',
    emptyMessage: 'Vérifie l’orthographe ou essaie avec sa ville.',
  },
  city: {
    label: 'Ville',
    search: 'Chercher une ville',
    emptyTitle: 'Aucune ville trouvée',
    emptyMessage: 'Vérifie l’orthographe ou essaie la ville universitaire la plus proche.',
  },
};
