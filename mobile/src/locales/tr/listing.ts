import type { Messages } from '../types';

export const listing: Messages['listing'] = {
  type: { room: 'Oda', studio: 'Stüdyo', flat: 'Daire' },
  typeInCity: { room: 'Oda, %{city}', studio: 'Stüdyo, %{city}', flat: 'Daire, %{city}' },
  typeOnStreet: { room: 'Oda, %{street}', studio: 'Stüdyo, %{street}', flat: 'Daire, %{street}' },
  perMonth: 'aylık',
  perMonthWithBills: 'aylık, faturalar dahil',
  distance: '%{university} ile arası %{km} km',
  availability: {
    now: 'Hemen müsait',
    nowUntil: '%{until} tarihine kadar',
    from: '%{from} itibarıyla',
    between: '%{from} – %{until}',
  },
  verified: 'Doğrulandı',
  save: 'Favorilere ekle',
  unsave: 'Favorilerden çıkar',
  edit: 'İlanı düzenle',
  menuTitle: 'Bu ilan',
  share: 'Paylaş',
  availableFrom: 'Başlangıç tarihi',
  availableUntil: 'Bitiş tarihi',
  now: 'Hemen',
  deposit: 'Depozito',
  noDeposit: 'Yok',
  furnished: 'Eşyalı',
  billsIncluded: 'Faturalar dahil',
  lister: 'İlan sahibi',
  studentLister: 'İlan sahibi, doğrulanmış öğrenci',
  location: {
    title: 'Konum',
    map: 'Çevrenin haritası',
    near: '%{universities} yakınında',
    afterMessage: 'Çember yaklaşık konumu gösterir. Mesaj gönderince tam adresi görürsün.',
    afterReply: 'Çember yaklaşık konumu gösterir. İlan sahibi yanıtlayınca tam adresi görürsün.',
  },
  badge: {
    title: 'Neleri kontrol ettik?',
    verified: 'Doğrulanmış ilan',
    edited: 'Kısa süre önce düzenlendi',
    summary: {
      withProof: 'Bilgiler ve adres belgesi kontrol edildi',
      withoutProof: 'Bilgiler kontrol edildi, adres belgesi yok',
      edited: 'Son değişiklikleri henüz kontrol etmedik',
    },
    points: {
      reviewed: {
        label: 'Bir moderatör inceledi',
        description: 'Fotoğraflara, metne, kiraya ve adrese baktı.',
      },
      edited: {
        label: 'Metin ya da kira değişti',
        description: 'Bu ilan daha önce onaylanmıştı. Yeni incelemeden sonra rozet geri gelir.',
      },
      withProof: {
        label: 'Adres belgesi kontrol edildi',
        description: 'İlan sahibi bu adresle bağını gösteren bir belge gönderdi.',
      },
      withoutProof: {
        label: 'Adres belgesi yok',
        description: 'İlan sahibinin bu adresle bağını gösteren bir belge görmedik.',
      },
      viewing: {
        label: 'Ödemeden önce gör',
        description:
          'Evleri yerinde görmüyoruz. Evi görmeden ve sözleşme yapmadan asla para gönderme.',
      },
    },
  },
  unavailable: {
    rented: { tag: 'Kiralandı', message: 'Bu ev tutuldu.' },
    paused: { tag: 'Duraklatıldı', message: 'Bu ev şimdilik yayında değil. Geri dönebilir.' },
  },
  unlisted: {
    draft: 'Taslak',
    pending: 'İnceleme bekliyor',
    rejected: 'Onaylanmadı',
    message: 'Öğrenciler bu ilanı henüz göremiyor.',
  },
  gone: {
    title: 'Bu ilan artık yok',
    message: 'Kaldırılmış ya da artık yayında değil.',
    action: 'Diğer evlere bak',
  },
};
