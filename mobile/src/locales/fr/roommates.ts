import type { Messages } from '../types';

export const roommateProfile: Messages['roommateProfile'] = {
  title: 'Profil coloc',
  fields: {
    photos: 'Photos',
    budget: 'Budget mensuel',
    university: 'Université',
    moveIn: 'Emménagement',
    schedule: 'Rythme de vie',
    cleanliness: 'Rangement',
    smoking: 'Tabac',
    pets: 'Animaux',
    partyLevel: 'Soirées',
    bio: 'À propos de toi',
  },
  habits: {
    schedule: { early: 'Lève-tôt', flexible: 'Horaires souples', night: 'Couche-tard' },
    cleanliness: {
      level1: 'Vive le désordre',
      level2: 'Un peu de désordre',
      level3: 'Plutôt rangé',
      level4: 'Bien rangé',
      level5: 'Impeccable',
    },
    smoking: { no: 'Ne fume pas', outside: 'Fume dehors', yes: 'Fume à l’intérieur' },
    pets: { none: 'Pas d’animaux', ok: 'Animaux acceptés', have: 'A un animal' },
    partyLevel: {
      level1: 'Au calme',
      level2: 'Rares soirées',
      level3: 'Quelques soirées',
      level4: 'Soirées fréquentes',
      level5: 'Toujours la fête',
    },
  },
  unnamed: 'Membre',
  verified: 'Statut étudiant vérifié',
  budgetRange: '%{min} à %{max} par mois',
  budgetAmount: '%{amount} par mois',
  universityAndMonth: '%{university}, dès %{month}',
  fromMonth: 'Emménage en %{month}',
  private: 'Privé',
  somePrivate: 'Profil en partie privé',
  score: {
    label: 'Compatibilité de %{score} sur 100',
    title: 'Pourquoi %{score} ?',
    points: '%{points} sur %{max}',
    footnote: 'Plus vos réponses sont proches, plus il y a de points. Le total est arrondi.',
    privateFootnote:
      'Plus vos réponses sont proches, plus il y a de points. Une réponse privée vaut toujours la moitié des points, pour que le score ne la révèle pas.',
  },
  message: 'Écrire à %{name}',
  gone: {
    title: 'Ce profil n’est pas disponible',
    message: 'Il a peut-être été mis en pause ou retiré.',
  },
};

export const profileEditor: Messages['profileEditor'] = {
  title: 'Ton profil',
  open: 'Modifier ton profil coloc',
  budgetMin: 'De',
  budgetMax: 'À',
  budgetOrder: 'Au moins le premier montant.',
  noUniversity: 'Choisis ton université',
  universityHint:
    'Si elle n’est pas visible par tous, tu n’apparais pas dans « Près de ma ville ».',
  bioPlaceholder: 'Qu’étudies-tu, et comment es-tu au quotidien ?',
  paused: {
    label: 'Mettre mon profil en pause',
    description: 'Les autres étudiants ne te verront plus. Tes matchs et tes discussions restent.',
  },
  saved: 'Profil enregistré.',
  visibility: {
    button: '%{field}, visibilité : %{visibility}',
    title: 'Qui peut le voir ?',
    everyone: { label: 'Tous', description: 'Tous les étudiants vérifiés' },
    matches: { label: 'Mes matchs', description: 'Dès que le like est réciproque' },
    hidden: {
      label: 'Masqué',
      description: 'Toi uniquement. Cela compte quand même dans les scores que tu vois.',
    },
  },
  preview: { open: 'Aperçu', everyone: 'Pour tous', matches: 'Pour un match' },
};

export const deck: Messages['deck'] = {
  like: 'Liker',
  pass: 'Passer',
  undo: 'Revenir au dernier profil passé',
  openProfile: 'Voir le profil complet',
  settings: 'Qui tu vois',
  nearby: { label: 'Près de ma ville', description: 'Étudiants à moins de 50 km de %{city}' },
  empty: {
    title: 'Plus de profils pour l’instant',
    message: 'Tu as vu tout le monde. D’autres arrivent à l’approche de la rentrée.',
    nearbyMessage: 'Tu as vu tout le monde près de ta ville.',
    widen: 'Chercher plus loin',
    refresh: 'Actualiser',
  },
  limit: {
    title: 'C’est tout pour aujourd’hui',
    message: 'Tu as utilisé tes %{limit} swipes. Tu en auras d’autres à %{time}, dans %{duration}.',
  },
  unverified: {
    title: 'Réservé aux étudiants',
    message:
      'Ici, tout le monde a un statut étudiant vérifié. Confirme ton université pour faire connaissance.',
    action: 'Vérifier mon statut',
  },
  noProfile: {
    title: 'Présente-toi',
    message:
      'Indique ton budget et ton mode de vie, et nous te montrerons d’abord les profils les plus compatibles. Tu choisis qui voit chaque réponse.',
    action: 'Créer mon profil',
  },
  paused: {
    title: 'Ton profil est en pause',
    message:
      'Les autres étudiants ne te voient pas, et tu ne les vois pas. Tes matchs sont toujours là.',
    action: 'Réactiver mon profil',
  },
};

export const matches: Messages['matches'] = {
  title: 'Matchs',
  buttonLabel: 'Matchs, %{count}',
  matchedOn: 'Match le %{date}',
  actionsFor: 'Plus d’actions pour %{name}',
  sheet: {
    title: 'C’est un match',
    message: '%{name} et toi pourriez être colocs.',
    open: 'Dire bonjour',
    close: 'Plus tard',
  },
  empty: {
    title: 'Pas encore de match',
    message: 'Quand un like est réciproque, vous pouvez discuter ici.',
    action: 'Voir les profils',
  },
  unmatch: {
    action: 'Annuler le match',
    title: 'Annuler le match avec %{name} ?',
    message: 'La discussion disparaît pour vous deux, et vous ne pourrez plus matcher.',
    done: 'Ton match avec %{name} est annulé.',
  },
  ended: {
    title: 'Matchs terminés',
    endedOn: 'Terminé le %{date}',
    emptyTitle: 'Aucun match terminé',
    explanation: 'Un match terminé reste ici 30 jours, au cas où tu voudrais le signaler.',
  },
};
