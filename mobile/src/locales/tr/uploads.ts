import type { Messages } from '../types';

export const uploads: Messages['uploads'] = {
  uploading: 'Yükleniyor',
  uploaded: 'Yüklendi',
  retry: 'Yeniden yükle',
  retryPhoto: 'Yeniden yükle: %{photo}',
  photosFailed: { one: 'Bir fotoğraf yüklenemedi', other: '%{count} fotoğraf yüklenemedi' },
  photoLimit: 'Kameradan ya da galeriden en fazla %{limit} tane',
  cover: 'Kapak',
  makeCover: 'Kapak yap',
  moveEarlier: 'Öne al',
  moveLater: 'Arkaya al',
  removePhoto: 'Fotoğrafı kaldır',
  document: 'Belgen',
  addDocument: 'Belge ekle',
  documentHint: 'PDF ya da fotoğraf, en fazla 10 MB',
  documentFailed: 'Belge yüklenemedi',
  documentTooLarge: 'Dosya 10 MB sınırını aşıyor. Daha küçük bir dosya seç.',
  documentUnreadable: 'Dosya açılamadı. PDF ya da fotoğraf seç.',
  removeDocument: 'Belgeyi kaldır',
};
