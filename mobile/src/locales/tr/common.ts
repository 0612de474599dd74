import type { Messages } from '../types';

export const common: Messages['common'] = {
  appName: 'Semestead',
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  continue: 'Devam et',
  done: 'Bitti',
  next: 'İleri',
  notNow: 'Şimdi değil',
  save: 'Kaydet',
  yes: 'Evet',
  no: 'Hayır',
  retry: 'Tekrar dene',
  retryNextPage: 'Devamı yüklenemedi. Tekrar dene',
  loading: 'Yükleniyor',
  moreActions: 'Diğer işlemler',
  openSettings: 'Ayarları aç',
  clearField: '%{field} alanını temizle',
  offlineBanner: 'Çevrimdışısın',
  loadErrorTitle: 'Yüklenemedi',
  notCachedTitle: 'Bağlantı yok',
  notCachedMessage: 'Bağlantın gelir gelmez yüklenecek.',
  codeLabel: '6 haneli kod',
  resendCode: 'Yeni kod gönder',
  resendCodeIn: 'Yeni kod için %{seconds} sn bekle',
  codeResent: 'Sana yeni bir kod gönderdik.',
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Burada yaptığın değişiklikler kaydedilmedi.',
    confirm: 'Değişiklikleri sil',
    cancel: 'Düzenlemeye devam et',
  },
  recovery: {
    title: 'Bir sorun oluştu',
    message: 'Kusura bakma. Taslakların ve gönderilmemiş mesajların duruyor.',
    restart: 'Yeniden başlat',
  },
};

export const tabs: Messages['tabs'] = {
  search: 'Ara',
  roommates: 'Ev arkadaşı',
  chats: 'Sohbetler',
  myListings: 'İlanlarım',
  addListing: 'İlan ver',
  unread: '%{count} okunmamış',
};

export const photos: Messages['photos'] = {
  addTitle: { one: 'Fotoğraf ekle', other: 'Fotoğraf ekle' },
  viewer: 'Fotoğraflar',
  position: '%{position}/%{total}',
  photoLabel: 'Fotoğraf %{position}, toplam %{total}',
  previous: 'Önceki fotoğraf',
  next: 'Sonraki fotoğraf',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  library: 'Galeriden seç',
  camera: 'Fotoğraf çek',
  unreadable: {
    one: 'Bir fotoğraf açılamadığı için eklenmedi.',
    other: '%{count} fotoğraf açılamadığı için eklenmedi.',
  },
  pickFailed: 'Seçimin açılamadı. Başka fotoğraflar dene.',
  denied: {
    camera: 'Kameraya izin ver',
    library: 'Fotoğraflarına izin ver',
    message: 'Semestead fotoğraf eklemek için bu izne ihtiyaç duyuyor. Ayarlardan açabilirsin.',
  },
};
