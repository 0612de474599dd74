import type { Messages } from '../types';

export const savedSearches: Messages['savedSearches'] = {
  title: 'Kayıtlı aramalar',
  sections: { places: 'İlanlar', searches: 'Aramalar' },
  save: 'Aramayı kaydet',
  saved: 'Arama kaydedildi',
  savedToast: 'Kaydedildi. Yeni ilanları sana haber vereceğiz.',
  near: '%{university} yakını',
  until: '%{until} tarihine kadar',
  anyPlace: 'Tüm ilanlar, her kira',
  newTag: 'Yeni',
  newCount: { one: '1 yeni', other: '%{count} yeni' },
  alert: 'Bana haber ver',
  channels:
    'Yeni ilanlar bildirim olarak gelir. Bildirimler yoksa saatte en fazla bir e-posta göndeririz.',
  emptyTitle: 'Yeni ilanları ilk sen duy',
  emptyMessage: 'Filtrelerini seç ve zile dokun. Uygun bir ilan çıkınca haber veririz.',
  deletion: { label: 'Aramayı sil: %{title}', title: 'Bu arama silinsin mi?', confirm: 'Sil' },
};
