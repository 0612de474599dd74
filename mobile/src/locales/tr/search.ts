import type { Messages } from '../types';

export const search: Messages['search'] = {
  allCities: 'Tüm şehirler',
  changeCity: '%{city}, şehri değiştir',
  sort: {
    title: 'Sırala',
    nearest: {
      label: 'Önce en yakın',
      summary: { one: '1 ilan, önce en yakın', other: '%{count} ilan, önce en yakın' },
    },
    cheapest: {
      label: 'Önce en ucuz',
      summary: { one: '1 ilan, önce en ucuz', other: '%{count} ilan, önce en ucuz' },
    },
    newest: {
      label: 'Önce en yeni',
      summary: { one: '1 ilan, önce en yeni', other: '%{count} ilan, önce en yeni' },
    },
  },
  empty: {
    title: 'Bu filtrelere uyan ilan yok',
    filtered: 'Kira aralığını genişlet ya da filtreleri azalt.',
    reset: 'Filtreleri sıfırla',
    unfilteredTitle: 'Henüz ilan yok',
    city: '%{city} için ilk ilan geldiğinde haberin olsun.',
    everywhere: 'Yeni ilanlar biz inceler incelemez burada görünür.',
    searchAllCities: 'Tüm şehirlerde ara',
  },
};

export const filters: Messages['filters'] = {
  title: 'Filtreler',
  titleWithCount: 'Filtreler %{count}',
  reset: 'Sıfırla',
  any: 'Fark etmez',
  rent: 'Kira',
  priceMin: 'En az kira',
  priceMax: 'En çok kira',
  priceOrder: 'En düşük kiranın altında.',
  priceRange: { from: 'En az %{min}', upTo: 'En çok %{max}', between: '%{min} – %{max}' },
  type: 'Tür',
  moveIn: 'Taşınma',
  moveOut: 'Çıkış',
  dateOrder: 'Taşınmadan sonraki bir tarihi seç.',
  show: 'İlanları göster',
  showCount: { one: '1 ilanı göster', other: '%{count} ilanı göster' },
};

export const map: Messages['map'] = {
  title: 'Harita',
  label: 'İlan haritası',
  locate: 'Konumumu göster',
  pin: 'Aylık kirası %{price} olan ev',
  cluster: { one: '1 ilan', other: 'Birbirine yakın %{count} ilan' },
  clusterTitle: 'Buradaki ilanlar',
  count: { one: 'Bu bölgede 1 ilan', other: 'Bu bölgede %{count} ilan' },
  empty: 'Bu bölgede ilan yok',
  loading: 'İlanlar aranıyor…',
  error: 'İlanlar yüklenemedi',
  offline: 'Harita için bağlantı gerekli',
};

export const saved: Messages['saved'] = {
  title: 'Favoriler',
  emptyTitle: 'Henüz favorin yok',
  emptyMessage: 'Bir ilanı burada tutmak için kalbe dokun.',
  emptyAction: 'İlanlara göz at',
};
