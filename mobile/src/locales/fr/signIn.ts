import type { Messages } from '../types';

export const signIn: Messages['signIn'] = {
  welcome: {
    tagline: 'Une chambre près du campus et des colocs, avant la rentrée.',
    benefits: {
      checked: 'Chaque annonce est vérifiée',
      students: 'Étudiants vérifiés',
      messages: 'Messages gratuits',
    },
    continue: 'Continuer par e-mail',
    revoked: 'Ta session a pris fin. Reconnecte-toi pour continuer.',
  },
  email: {
    title: 'Quel est ton e-mail ?',
    message: 'Nous t’envoyons un code pour te connecter ou créer un compte. Sans mot de passe.',
    label: 'E-mail',
    submit: 'Envoyer le code',
  },
  code: {
    title: 'Regarde tes e-mails',
    message: 'Saisis le code envoyé à %{email}. Il est valable 15 minutes.',
  },
};

export const onboarding: Messages['onboarding'] = {
  progress: 'Étape %{step} sur %{total}',
  name: {
    title: 'Comment t’appelles-tu ?',
    message: 'Les autres ne voient que ton prénom.',
    label: 'Nom',
  },
  role: { title: 'Qu’est-ce qui t’amène ?', message: 'Tu peux changer à tout moment.' },
  location: {
    seekerTitle: 'Où étudies-tu ?',
    seekerMessage: 'Nous te montrerons d’abord les logements près de ton campus.',
    listerTitle: 'Où est ton logement ?',
    listerMessage: 'Les étudiants qui cherchent dans cette ville le trouveront.',
    cityRequired: 'Choisis une ville pour continuer.',
    finish: 'C’est parti',
  },
};
