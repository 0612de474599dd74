import type { Messages } from '../types';

export const editor: Messages['editor'] = {
  saveDraft: 'Kaydet',
  saveChanges: 'Kaydet',
  publish: 'Yayınla',
  restored: 'Girdiğin bilgileri sakladık.',
  stepLabel: {
    complete: 'Adım %{position}, %{title}',
    incomplete: 'Adım %{position}, %{title}, doldurulmadı',
    invalid: 'Adım %{position}, %{title}, gözden geçirilmeli',
  },
  required: {
    city: 'Şehri seç.',
    address: 'Sokağı ve bina numarasını gir.',
    pin: 'İşaret evinin üzerine gelene kadar haritayı kaydır.',
    price: 'Aylık kirayı gir.',
    photos: 'En az bir fotoğraf ekle.',
    title: 'İlanına bir başlık yaz.',
  },
  type: {
    step: 'Tür',
    label: 'Neyi kiraya veriyorsun?',
    explanation: {
      room: 'Başkalarıyla paylaşılan bir evde özel oda.',
      studio: 'Kendi mutfağı ve banyosu olan tek oda.',
      flat: 'Bir öğrenci ya da grup için evin tamamı.',
    },
    furnished: 'Eşyalı',
    furnishedHint: 'En az yatak, çalışma masası ve dolap',
  },
  address: {
    step: 'Adres',
    label: 'Sokak ve bina numarası',
    status: {
      idle: 'Adresi yaz, işareti biz koyalım.',
      searching: 'Adres aranıyor…',
      found: 'Bulduk. İşaret yanlış yerdeyse haritayı kaydır.',
      placed: 'İşaret yanlış yerdeyse haritayı kaydır.',
      notFound: 'Bu adresi bulamadık. İşaret evinin üzerine gelene kadar haritayı kaydır.',
      rateLimited:
        'Son bir saatte çok fazla adres aradın. İşaret evinin üzerine gelene kadar haritayı kaydır.',
      unavailable:
        'Şu anda adres arayamıyoruz. İşaret evinin üzerine gelene kadar haritayı kaydır.',
    },
    map: 'Evinin işaretli olduğu harita',
    move: {
      north: 'İşareti kuzeye kaydır',
      south: 'İşareti güneye kaydır',
      east: 'İşareti doğuya kaydır',
      west: 'İşareti batıya kaydır',
    },
    matches: 'Hangisi?',
    universities: 'Yakındaki üniversiteler, en fazla %{limit}',
    allUniversities: 'Tümünü göster',
    retryUniversities: 'Üniversiteler yüklenemedi. Tekrar dene',
    afterReply: 'Tam adres ben yanıtladıktan sonra görünsün',
    afterReplyHint:
      'Aksi hâlde öğrenciler sana yazar yazmaz adresi görür. O zamana kadar yalnızca sokağı görürler.',
  },
  price: {
    step: 'Fiyat',
    rent: 'Aylık kira',
    rentHint: 'Kiracının sana her ay ödediği tutar.',
    deposit: 'Depozito',
    depositLimit: 'En fazla %{limit}, yani kiranın altı katı.',
    billsIncluded: 'Faturalar dahil',
  },
  dates: {
    step: 'Tarihler',
    message: 'Ne zaman taşınılabilir?',
    from: 'Başlangıç tarihi',
    hasEnd: 'Bitiş tarihi var',
    hasEndHint: 'Yurt dışında bir dönem gibi geçici kiralamalar için',
    until: 'Bitiş tarihi',
  },
  photos: {
    step: 'Fotoğraflar',
    emptyMessage: 'Önce odayı gün ışığında, sonra mutfağı ve banyoyu göster.',
    message: 'Taşımak ya da kaldırmak için fotoğrafa dokun.',
  },
  description: {
    step: 'Ayrıntılar',
    title: 'Başlık',
    titlePlaceholder: 'Üç kişilik evde aydınlık oda',
    text: 'Açıklama (isteğe bağlı)',
    textPlaceholder: 'Büyüklüğü, kimlerin yaşadığı, yakında neler olduğu',
    textHint: 'Bunu herkes okuyabilir, o yüzden bina numarasını ve telefonunu yazma.',
  },
  proof: {
    step: 'Belge',
    message:
      'İsteğe bağlı. Adının ve bu adresin yazdığı bir kira sözleşmesi ya da fatura ekle, öğrenciler kontrol ettiğimizi görsün.',
    privacy: 'Yalnızca moderatörlerimiz açabilir. Karardan 30 gün sonra sileriz.',
  },
  preview: {
    step: 'Önizleme',
    notice: 'Öğrenciler ilanını böyle görecek.',
    reviewNotice: 'İlanını önce bir moderatör inceler. Sonra öğrenciler böyle görür.',
  },
  review: {
    title: 'Yeniden inceleme gerekiyor',
    while_listed:
      'Bir moderatör değişiklikleri inceleyene kadar ilanın “Doğrulandı” rozetini kaybeder. Aramada görünmeye devam eder.',
    before_listing: 'Bir moderatör değişiklikleri inceleyene kadar öğrenciler ilanını göremez.',
    confirm: 'Yine de kaydet',
  },
  saved: {
    draft: 'Taslak kaydedildi.',
    pending: 'İncelemeye gönderildi. Bitince haber vereceğiz.',
    changes: 'Değişiklikler kaydedildi.',
  },
};

export const myListings: Messages['myListings'] = {
  emptyTitle: 'Henüz ilanın yok',
  emptyMessage: 'Boş bir odan mı var? İlan vermek yaklaşık iki dakika sürer.',
  unfinishedTitle: 'Yarım kalan bir ilanın var',
  continueUnfinished: 'Kaldığın yerden devam et',
  emptyAction: 'İlan ver',
  group: {
    rejected: {
      title: 'Değişiklik gerekiyor',
      hint: 'Moderatörün belirttiklerini düzeltip yeniden gönder.',
    },
    pending: { title: 'İncelemede', hint: 'Öğrenciler bunları incelemeden sonra görecek.' },
    active: { title: 'Yayında', hint: 'Öğrenciler bunları aramada bulabilir.' },
    paused: { title: 'Duraklatıldı', hint: 'Yeniden yayına alana kadar aramada görünmez.' },
    draft: { title: 'Taslaklar', hint: 'Bunları yalnızca sen görürsün.' },
    rented: { title: 'Kiralandı', hint: 'Ev boşalınca yeniden yayınla.' },
  },
  untitled: 'Başlıksız ilan',
  pending: 'İncelemede',
  inReview: 'Değişiklikler incelemede',
  rejectionTitle: 'Moderatörün notu',
  menuLabel: '%{title} için işlemler',
  edit: 'Düzenle',
  fix: 'Düzenle ve gönder',
  view: 'İlanı gör',
  publishLabel: { rejected: 'Gönder', rented: 'Yeniden yayınla' },
  action: { pause: 'Duraklat', resume: 'Yayına al', 'mark-rented': 'Kiralandı olarak işaretle' },
  done: {
    active: 'İlanın yeniden aramada.',
    paused: 'Duraklatıldı. Öğrenciler artık bulamaz.',
    rented: 'Kiralandı olarak işaretlendi.',
  },
  delete: {
    label: 'Sil',
    title: 'Bu ilan silinsin mi?',
    message: '“%{title}” ve fotoğrafları kalıcı olarak silinir. İlanla ilgili sohbetlerin kalır.',
    done: 'İlan silindi.',
  },
};
