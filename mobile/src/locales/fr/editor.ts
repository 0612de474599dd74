import type { Messages } from '../types';

export const editor: Messages['editor'] = {
  saveDraft: 'Enregistrer',
  saveChanges: 'Enregistrer',
  publish: 'Publier',
  restored: 'Nous avons gardé ce que tu avais saisi.',
  stepLabel: {
    complete: 'Étape %{position}, %{title}',
    incomplete: 'Étape %{position}, %{title}, à remplir',
    invalid: 'Étape %{position}, %{title}, à revoir',
  },
  required: {
    city: 'Choisis la ville.',
    address: 'Saisis le numéro et la rue.',
    pin: 'Déplace la carte pour mettre le repère sur ton logement.',
    price: 'Saisis le loyer mensuel.',
    photos: 'Ajoute au moins une photo.',
    title: 'Donne un titre à ton annonce.',
  },
  type: {
    step: 'Type',
    label: 'Que proposes-tu ?',
    explanation: {
      room: 'Une chambre privée dans un logement partagé.',
      studio: 'Une pièce avec sa cuisine et sa salle de bain.',
      flat: 'Tout le logement, pour une personne ou un groupe.',
    },
    furnished: 'Meublé',
    furnishedHint: 'Au moins un lit, un bureau et une armoire',
  },
  address: {
    step: 'Adresse',
    label: 'Numéro et rue',
    status: {
      idle: 'Saisis l’adresse, nous plaçons le repère.',
      searching: 'Recherche de l’adresse…',
      found: 'Trouvée. Déplace la carte si le repère est mal placé.',
      placed: 'Déplace la carte si le repère est mal placé.',
      notFound: 'Adresse introuvable. Déplace la carte pour mettre le repère sur ton logement.',
      rateLimited:
        'Tu as cherché beaucoup d’adresses en une heure. Déplace la carte pour mettre le repère sur ton logement.',
      unavailable:
        'La recherche d’adresse est indisponible. Déplace la carte pour mettre le repère sur ton logement.',
    },
    map: 'Carte avec le repère de ton logement',
    move: {
      north: 'Déplacer le repère vers le nord',
      south: 'Déplacer le repère vers le sud',
      east: 'Déplacer le repère vers l’est',
      west: 'Déplacer le repère vers l’ouest',
    },
    matches: 'Laquelle est la bonne ?',
    universities: 'Universités proches, %{limit} au maximum',
    allUniversities: 'Tout afficher',
    retryUniversities: 'Universités non chargées. Réessayer',
    afterReply: 'Adresse exacte après ma réponse seulement',
    afterReplyHint:
      'Sinon, les étudiants l’obtiennent dès qu’ils t’écrivent. Avant, ils ne voient que la rue.',
  },
  price: {
    step: 'Prix',
    rent: 'Loyer mensuel',
    rentHint: 'Ce que ton locataire te paie chaque mois.',
    deposit: 'Caution',
    depositLimit: '%{limit} au maximum, soit six mois de loyer.',
    billsIncluded: 'Charges comprises',
  },
  dates: {
    step: 'Dates',
    message: 'Quand peut-on emménager ?',
    from: 'Disponible dès le',
    hasEnd: 'Avec une date de fin',
    hasEndHint: 'Pour une sous-location, comme un semestre à l’étranger',
    until: 'Disponible jusqu’au',
  },
  photos: {
    step: 'Photos',
    emptyMessage: 'Montre d’abord la chambre de jour, puis la cuisine et la salle de bain.',
    message: 'Touche une photo pour la déplacer ou la retirer.',
  },
  description: {
    step: 'Détails',
    title: 'Titre',
    titlePlaceholder: 'Chambre claire en coloc à trois',
    text: 'Description (facultatif)',
    textPlaceholder: 'La surface, qui y vit, ce qu’il y a autour',
    textHint: 'Tout le monde peut lire ce texte : n’indique ni le numéro de rue ni ton téléphone.',
  },
  proof: {
    step: 'Justificatif',
    message:
      'Facultatif. Ajoute un bail ou une facture à ton nom et à cette adresse : les étudiants verront que nous l’avons vérifié.',
    privacy: 'Seule la modération peut l’ouvrir. Nous le supprimons 30 jours après sa décision.',
  },
  preview: {
    step: 'Aperçu',
    notice: 'Les étudiants verront ton annonce ainsi.',
    reviewNotice:
      'La modération examine d’abord ton annonce. Les étudiants la verront ensuite ainsi.',
  },
  review: {
    title: 'Un nouvel examen est nécessaire',
    while_listed:
      'Ton annonce perd son badge « Vérifiée » le temps que la modération examine les changements. Elle reste dans la recherche.',
    before_listing: 'Les étudiants ne verront pas ton annonce avant l’examen des changements.',
    confirm: 'Enregistrer quand même',
  },
  saved: {
    draft: 'Brouillon enregistré.',
    pending: 'Annonce envoyée. Nous te préviendrons après l’examen.',
    changes: 'Modifications enregistrées.',
  },
};

export const myListings: Messages['myListings'] = {
  emptyTitle: 'Pas encore d’annonce',
  emptyMessage: 'Une chambre libre ? L’annonce prend environ deux minutes.',
  unfinishedTitle: 'Tu as commencé une annonce',
  continueUnfinished: 'Reprendre l’annonce',
  emptyAction: 'Déposer une annonce',
  group: {
    rejected: {
      title: 'À modifier',
      hint: 'Corrige ce que la modération a relevé, puis renvoie l’annonce.',
    },
    pending: { title: 'En cours d’examen', hint: 'Les étudiants les verront après l’examen.' },
    active: { title: 'En ligne', hint: 'Les étudiants les trouvent dans la recherche.' },
    paused: { title: 'En pause', hint: 'Masquées jusqu’à ce que tu les réactives.' },
    draft: { title: 'Brouillons', hint: 'Personne d’autre ne les voit.' },
    rented: { title: 'Loués', hint: 'Republie l’annonce quand le logement se libère.' },
  },
  untitled: 'Annonce sans titre',
  pending: 'En examen',
  inReview: 'Modifications en examen',
  rejectionTitle: 'Message de la modération',
  menuLabel: 'Actions pour %{title}',
  edit: 'Modifier',
  fix: 'Modifier et renvoyer',
  view: 'Voir l’annonce',
  publishLabel: { rejected: 'Renvoyer', rented: 'Republier' },
  action: { pause: 'Mettre en pause', resume: 'Réactiver', 'mark-rented': 'Marquer comme loué' },
  done: {
    active: 'Ton annonce est de retour dans la recherche.',
    paused: 'En pause. Les étudiants ne la voient plus.',
    rented: 'Marqué comme loué.',
  },
  delete: {
    label: 'Supprimer',
    title: 'Supprimer cette annonce ?',
    message:
      '« %{title} » et ses photos disparaîtront définitivement. Tes discussions à son sujet restent.',
    done: 'Annonce supprimée.',
  },
};
