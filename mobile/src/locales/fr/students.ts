import type { Messages } from '../types';

export const student: Messages['student'] = {
  title: 'Statut étudiant',
  status: {
    unverified: 'Non vérifié',
    pending: 'En examen',
    rejected: 'Autre document requis',
    verified: 'Vérifié',
  },
  email: {
    title: 'Fais vérifier ton statut étudiant',
    message:
      'Nous envoyons un code à ton adresse %{university}. Tu pourras ensuite chercher des colocs.',
    label: 'E-mail universitaire',
    hint: 'Se termine par %{domains}. Les autres ne le voient jamais.',
    submit: 'Envoyer le code',
    useLetter: 'Je n’en ai pas encore',
  },
  code: { title: 'Regarde tes e-mails universitaires' },
  letter: {
    title: 'Envoie ta lettre d’admission',
    message: 'Elle doit mentionner ton nom et %{university}.',
    privacy: 'Seule la modération la voit, et nous la supprimons 30 jours après sa décision.',
    missing: 'Ajoute d’abord ta lettre.',
    submit: 'Envoyer pour examen',
    sent: 'Lettre envoyée. Nous te préviendrons après l’examen.',
    useEmail: 'Utiliser mon e-mail universitaire',
  },
  pending: {
    title: 'Nous examinons ta lettre',
    message: 'Tu recevras un e-mail dès que la modération l’aura lue.',
    replace: 'Envoyer une autre lettre',
    prepareProfile: 'Préparer mon profil',
    options: 'Vérifier autrement',
  },
  rejected: { title: 'Nous n’avons pas pu accepter ta lettre', action: 'Envoyer une autre lettre' },
  verified: {
    title: 'Ton statut est vérifié',
    message: 'Les autres étudiants voient le badge à côté de ton prénom.',
    toast: 'Ton statut étudiant est vérifié.',
  },
  noUniversity: {
    title: 'Où étudies-tu ?',
    message: 'Choisis d’abord ton université, pour que nous reconnaissions ses adresses.',
    action: 'Choisir mon université',
  },
};

export const studentReview: Messages['studentReview'] = {
  count: { one: '%{count} lettre en attente', other: '%{count} lettres, par ancienneté' },
  emptyMessage: 'Aucune lettre d’admission n’attend d’examen.',
  title: 'Lettre d’admission',
  instruction: 'Approuve une lettre récente qui mentionne ce nom et cette université.',
  name: 'Nom',
  outdatedMessage: 'La lettre a été remplacée, retirée ou déjà traitée.',
  reasons: {
    unreadable: 'Le document est illisible.',
    name: 'Le nom ne correspond pas à ton compte.',
    university: 'La lettre vient d’une autre université.',
    outdated: 'La lettre est trop ancienne.',
    notAdmission: 'Ce n’est ni une lettre d’admission ni un certificat de scolarité.',
  },
};
