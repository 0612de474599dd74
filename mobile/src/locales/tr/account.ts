import type { Messages } from '../types';

export const account: Messages['account'] = {
  title: 'Profil ve gizlilik',
  roles: {
    seeker: { label: 'Arıyorum', description: 'Ev, ev arkadaşı ya da ikisi de' },
    lister: { label: 'Evim var', description: 'Kiralık oda, stüdyo ya da daire' },
    both: { label: 'İkisi de', description: 'Boş bir odam var, ben de arıyorum' },
  },
  sections: { settings: 'Ayarlar', privacy: 'Gizlilik', about: 'Hakkında', account: 'Hesap' },
  avatar: { change: 'Fotoğrafını değiştir', remove: 'Fotoğrafı kaldır' },
  details: {
    title: 'Bilgilerin',
    location: 'Bulunduğun yer',
    universityChange: {
      title: 'Üniversiten değişsin mi?',
      message:
        'Ev arkadaşlarını görmek ve onlara görünmek için yeniden doğrulama yapman gerekecek.',
      confirm: 'Üniversiteyi değiştir',
    },
  },
  appearance: { label: 'Görünüm', system: 'Otomatik', light: 'Açık', dark: 'Koyu' },
  language: { label: 'Dil', system: 'Otomatik' },
  lastSeen: {
    label: 'Son görülmeyi göster',
    description: 'Sohbet ettiğin kişiler en son ne zaman burada olduğunu görür.',
  },
  policies: {
    support: 'Yardım ve destek',
    privacy: 'Gizlilik politikası',
    terms: 'Kullanım koşulları',
  },
  signOut: {
    here: {
      label: 'Çıkış yap',
      title: 'Çıkış yapılsın mı?',
      message: 'Kaydedilmemiş taslaklar ve gönderilmemiş mesajlar bu telefondan silinir.',
    },
    everywhere: {
      label: 'Her yerden çıkış yap',
      title: 'Tüm telefonlardan çıkış yapılsın mı?',
      message:
        'Her telefonda giriş için yeni kod gerekir. Taslaklar ve gönderilmemiş mesajlar bu telefondan silinir.',
    },
  },
};

export const catalogue: Messages['catalogue'] = {
  choose: 'Seç',
  university: {
    label: 'Üniversite',
    search: 'Ad ya da şehirle ara',
    emptyTitle: 'Üniversite bulunamadı',
    emptyMessage: 'Yazımı kontrol et ya da şehriyle ara.',
  },
  city: {
    label: 'Şehir',
    search: 'Şehir ara',
    emptyTitle: 'Şehir bulunamadı',
    emptyMessage: 'Yazımı kontrol et ya da en yakın üniversite şehrini dene.',
  },
};
