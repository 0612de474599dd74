import type { Messages } from '../types';

export const errors: Messages['errors'] = {
  emailFormat: 'Saisis une adresse e-mail comme nom@example.com.',
  priceFormat: 'Saisis un seul montant, comme 450 ou 450,50.',
  connection: {
    offline: 'Tu es hors ligne. Connecte-toi à Internet et réessaie.',
    timeout: 'Cela a pris trop de temps. Vérifie ta connexion et réessaie.',
    unreachable: 'Impossible de joindre Semestead. Vérifie ta connexion et réessaie.',
    sessionEnded: 'Ta session a pris fin.',
  },
  api: {
    malformed_request: 'Ça n’a pas marché. Mets l’application à jour et réessaie.',
    method_not_allowed: 'Ça n’a pas marché. Mets l’application à jour et réessaie.',
    unauthenticated: 'Ta session a pris fin.',
    forbidden: 'Ton compte ne permet pas de faire cela.',
    account_suspended: 'Ton compte est suspendu.',
    not_found: 'Ce contenu n’est plus disponible.',
    invalid_status_transition: 'Cette annonce a changé entre-temps. Vérifie-la et réessaie.',
    verification_outdated: 'Cela a été modifié ou traité entre-temps.',
    report_outdated: 'Il y a un nouveau signalement, ou le cas a été traité entre-temps.',
    conversation_closed: 'Impossible d’envoyer ce message dans cette discussion.',
    already_verified: 'Ton statut est déjà vérifié.',
    student_email_taken:
      'Cette adresse sert déjà à vérifier un autre compte. Connecte-toi à ce compte ou envoie une lettre d’admission.',
    student_verification_required:
      'Fais vérifier ton statut étudiant pour voir les profils de colocs.',
    roommate_profile_required: 'Active ton profil coloc pour voir d’autres étudiants.',
    saved_search_limit_reached: 'Tu peux garder 10 recherches. Supprimes-en une pour en ajouter.',
    shortlist_full: 'Une sélection contient 30 annonces. Retires-en une pour en ajouter.',
    swipe_limit_reached: 'Tu as utilisé tes swipes du jour. Tu en auras d’autres à minuit.',
    viewing_time_taken: 'Cet horaire chevauche une visite réservée. Choisis-en un autre.',
    viewing_already_booked:
      'Une visite est déjà réservée dans cette discussion. Annule-la d’abord.',
    viewing_outdated: 'Cette visite ne peut plus être organisée ni modifiée.',
    payload_too_large:
      'Ce fichier est trop lourd : 5 Mo au maximum pour une photo, 10 Mo pour un document.',
    unsupported_media_type:
      'Impossible de lire ce fichier. Utilise un JPEG ou un PNG, ou un PDF pour les documents.',
    validation_failed: 'Certaines infos sont à revoir.',
    code_incorrect: 'Ce code est incorrect. Regarde ton dernier e-mail et réessaie.',
    code_expired: 'Ce code a expiré. Demandes-en un nouveau.',
    code_attempts_exceeded: 'Trop d’essais incorrects. Demande un nouveau code.',
    rate_limited: 'Tu l’as fait trop souvent. Réessaie dans %{duration}.',
    internal_error: 'Un problème est survenu de notre côté. Réessaie dans un instant.',
    service_unavailable: 'Semestead rencontre un problème. Réessaie dans un instant.',
  },
  field: {
    required: 'Remplis ce champ.',
    invalid: 'Cela ne semble pas correct.',
    invalid_character:
      'Ce texte contient un caractère invisible impossible à enregistrer. Saisis-le à nouveau.',
    too_long: '%{limit} caractères au maximum.',
    too_small: '%{limit} au minimum.',
    too_large: '%{limit} au maximum.',
    too_many: 'Choisis-en %{limit} au maximum.',
    not_found: 'Ce choix n’est plus disponible. Fais-en un autre.',
    already_exists: 'Cela existe déjà.',
    date_in_past: 'Choisis aujourd’hui ou une date ultérieure.',
    end_before_start: 'Choisis une date après le début.',
    too_far_from_city: 'Le repère doit être à moins de %{limit} km de la ville.',
    not_in_city: 'Choisis-en une dans la même ville.',
    not_university_email: 'Ce n’est pas une adresse étudiante de ton université.',
    upload_expired: 'Ce fichier a expiré. Ajoute-le à nouveau.',
  },
};
