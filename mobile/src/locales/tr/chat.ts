import type { Messages } from '../types';

export const chats: Messages['chats'] = {
  filter: { all: 'Tümü', listing: 'İlanlar', roommate: 'Ev arkadaşı' },
  role: { seeker: 'Ev arıyor', lister: 'İlan sahibi', roommate: 'Eşleşme' },
  typing: 'yazıyor…',
  ownPreview: 'Sen: %{text}',
  draftPreview: 'Taslak: %{text}',
  queuedPreview: 'Bekliyor: %{text}',
  failedPreview: 'Gönderilemedi: %{text}',
  findPlace: 'Ev bul',
  empty: {
    all: {
      title: 'Henüz sohbet yok',
      message: 'İlanlarla ilgili ve eşleştiğin kişilerle sohbetlerin burada görünür.',
    },
    listing: {
      title: 'İlanlarla ilgili sohbet yok',
      message: 'Bir ilanın sayfasından gönderilen mesajla başlarlar.',
    },
    roommate: {
      title: 'Ev arkadaşı sohbeti yok',
      message: 'Bir öğrenciyle birbirinizi beğendiğinizde merhaba de.',
    },
  },
};

export const conversation: Messages['conversation'] = {
  messageLister: '%{name} ile yazış',
  deletedUser: 'Silinmiş kullanıcı',
  deletedUserMessage: 'Silinmiş bir kullanıcının mesajı',
  removedMessage: 'Bu mesaj kaldırıldı',
  verifiedStudent: 'Doğrulanmış öğrenci',
  offline: 'Çevrimdışısın. Mesajlar sonra gönderilecek.',
  online: 'Çevrimiçi',
  lastSeenToday: 'Son görülme %{time}',
  lastSeenYesterday: 'Son görülme dün',
  lastSeenOn: 'Son görülme %{date}',
  typing: '%{name} yazıyor…',
  today: 'Bugün',
  yesterday: 'Dün',
  photo: 'Fotoğraf',
  openPhoto: 'Fotoğrafı aç',
  showLatest: 'Son mesajları göster',
  readCaption: '%{time}, okundu',
  state: { queued: 'Bekliyor', sent: 'Gönderildi', delivered: 'İletildi', failed: 'Gönderilemedi' },
  discard: {
    label: 'Sil',
    confirm: 'Mesajı sil',
    title: 'Bu mesaj silinsin mi?',
    message: 'Mesaj gönderilmedi ve bu telefondan silinecek.',
  },
  composer: {
    label: 'Mesaj',
    send: 'Gönder',
    attach: 'Fotoğraf ekle',
    tooLong: {
      one: 'Tek mesaj için 1 karakter fazla.',
      other: 'Tek mesaj için %{count} karakter fazla.',
    },
  },
  notice: {
    refused: 'Mesajın bu sohbette iletilemedi.',
    invalid: 'Mesajında gönderemediğimiz bir şey var. Silip yeniden yaz.',
    rateLimited: 'Az önce çok mesaj gönderdin. Mesajın %{duration} sonra gidecek.',
    closed: 'Bu sohbet kapandı. Yine de okuyabilirsin.',
    blocked: '%{name} adlı kişiyi engelledin. Engeli yukarıdaki menüden kaldırabilirsin.',
  },
  listing: {
    rent: 'Aylık %{price}',
    paused: 'Duraklatıldı',
    rented: 'Kiralandı',
    removed: 'Bu ilan kaldırıldı',
    unavailable: 'Bu ilan şu anda yayında değil',
  },
  start: {
    title: '%{name} ile sohbete başla',
    listing: 'Kendinden biraz bahset ve ne zaman taşınmak istediğini yaz.',
    roommate: 'Birbirinizi beğendiniz. Nasıl bir ev aradığını sor.',
  },
  gone: {
    title: 'Bu sohbet sona erdi',
    message: 'Artık görüntülenemiyor.',
    action: 'Sohbetlerini gör',
  },
};

export const notifications: Messages['notifications'] = {
  title: 'Bildirimler',
  channel: 'Mesajlar, eşleşmeler ve ilanlar',
  turnOn: 'Bildirimleri aç',
  sectionTitle: 'Bana haber ver',
  footnote: 'Bu ayarlar tüm cihazlarındaki bildirimler ve e-postalar için geçerlidir.',
  setting: {
    messages: { label: 'Mesajlar', description: 'Biri sana yazdığında' },
    matches: { label: 'Eşleşmeler', description: 'Bir öğrenci de seni beğendiğinde' },
    listingStatus: {
      label: 'İlanlarım',
      description: 'Bir ilan onaylandığında ya da değişiklik gerektiğinde',
    },
  },
  off: {
    title: 'Bu telefonda bildirimler kapalı',
    undetermined: 'Yanıtlardan hemen haberdar olmak için aç.',
    denied: 'Telefonunun ayarlarından Semestead için izin ver.',
  },
  offer: {
    title: 'Hiçbir yanıtı kaçırma',
    message:
      'Mesajlardan, eşleşmelerden ve ilanlarından hemen haberdar ol. Hangilerini istediğini “Profil ve gizlilik” bölümünden seçersin.',
  },
};
