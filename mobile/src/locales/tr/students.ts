import type { Messages } from '../types';

export const student: Messages['student'] = {
  title: 'Öğrenci durumu',
  status: {
    unverified: 'Doğrulanmadı',
    pending: 'İncelemede',
    rejected: 'Başka belge gerekli',
    verified: 'Doğrulandı',
  },
  email: {
    title: 'Öğrenci olduğunu doğrula',
    message: '%{university} adresine bir kod göndereceğiz. Sonra ev arkadaşı arayabilirsin.',
    label: 'Üniversite e-postası',
    hint: '%{domains} ile biter. Diğer öğrenciler asla görmez.',
    submit: 'Kod gönder',
    useLetter: 'Henüz bu adresim yok',
  },
  code: { title: 'Üniversite e-postana bak' },
  letter: {
    title: 'Kabul mektubunu gönder',
    message: 'Mektupta adın ve %{university} yazmalı.',
    privacy: 'Yalnızca moderatörlerimiz görür, karardan 30 gün sonra sileriz.',
    missing: 'Önce mektubunu ekle.',
    submit: 'İncelemeye gönder',
    sent: 'Mektup gönderildi. İncelenince haber vereceğiz.',
    useEmail: 'Üniversite e-postamı kullan',
  },
  pending: {
    title: 'Mektubunu inceliyoruz',
    message: 'Bir moderatör okur okumaz sana e-posta göndereceğiz.',
    replace: 'Başka bir mektup gönder',
    prepareProfile: 'Profilimi hazırla',
    options: 'Başka yolla doğrula',
  },
  rejected: { title: 'Mektubunu onaylayamadık', action: 'Başka bir mektup gönder' },
  verified: {
    title: 'Doğrulandın',
    message: 'Diğer öğrenciler adının yanında rozeti görür.',
    toast: 'Öğrenciliğin doğrulandı.',
  },
  noUniversity: {
    title: 'Nerede okuyorsun?',
    message: 'Hangi adreslerin ona ait olduğunu bilmemiz için önce üniversiteni seç.',
    action: 'Üniversitemi seç',
  },
};

export const studentReview: Messages['studentReview'] = {
  count: { one: '1 mektup bekliyor', other: '%{count} mektup, önce en eski' },
  emptyMessage: 'İnceleme bekleyen kabul mektubu yok.',
  title: 'Kabul mektubu',
  instruction: 'Bu adı ve bu üniversiteyi gösteren güncel bir mektubu onayla.',
  name: 'Ad',
  outdatedMessage: 'Mektup değiştirilmiş, geri çekilmiş ya da karara bağlanmış.',
  reasons: {
    unreadable: 'Belgeyi okuyamıyoruz.',
    name: 'Belgedeki ad hesabınla uyuşmuyor.',
    university: 'Mektup başka bir üniversiteye ait.',
    outdated: 'Mektup güncel değil.',
    notAdmission: 'Bu bir kabul mektubu ya da öğrenci belgesi değil.',
  },
};
