import type { Messages } from '../types';

export const signIn: Messages['signIn'] = {
  welcome: {
    tagline: 'Dönem başlamadan kampüse yakın bir oda ve bir ev arkadaşı.',
    benefits: {
      checked: 'Her ilan kontrol edilir',
      students: 'Doğrulanmış öğrenciler',
      messages: 'Ücretsiz mesajlaşma',
    },
    continue: 'E-postayla devam et',
    revoked: 'Oturumun kapatıldı. Devam etmek için yeniden giriş yap.',
  },
  email: {
    title: 'E-posta adresin ne?',
    message: 'Giriş yapman ya da hesap açman için sana bir kod göndereceğiz. Şifre gerekmez.',
    label: 'E-posta',
    submit: 'Kod gönder',
  },
  code: {
    title: 'Gelen kutuna bak',
    message: '%{email} adresine gönderdiğimiz kodu gir. Kod 15 dakika geçerli.',
  },
};

export const onboarding: Messages['onboarding'] = {
  progress: 'Adım %{step}/%{total}',
  name: { title: 'Adın ne?', message: 'Başkaları yalnızca ilk adını görür.', label: 'Ad' },
  role: { title: 'Ne için buradasın?', message: 'Bunu istediğin zaman değiştirebilirsin.' },
  location: {
    seekerTitle: 'Nerede okuyorsun?',
    seekerMessage: 'Önce kampüsüne yakın evleri göstereceğiz.',
    listerTitle: 'Evin nerede?',
    listerMessage: 'Bu şehirde arama yapan öğrenciler evini bulacak.',
    cityRequired: 'Devam etmek için bir şehir seç.',
    finish: 'Başla',
  },
};
